import type { ReactNode } from "react";
import { useRefreshAccount } from "../auth/api";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { goHome, useParams } from "../navigation/goTo";
import { useMe } from "../store/hooks";
import { useSwitchTo } from "../studios/useSwitchTo";
import { useAcceptInvitation, useInvitedCard } from "./api";

export function InvitationScreen(): ReactNode {
  const { secret } = useParams<"CardInvitation">();
  const me = useMe();
  const invited = useInvitedCard({ secret });
  const acceptInvitation = useAcceptInvitation();
  const refreshAccount = useRefreshAccount();
  const switchTo = useSwitchTo();

  async function accept(): Promise<void> {
    const { studioId } = await acceptInvitation({ secret });
    const { memberships } = await refreshAccount();
    const asClient = memberships.find(({ studio, role }) => studio.id === studioId && role === "client");
    if (asClient) await switchTo(asClient);
  }

  return (
    <Page area="Invitation" title={invited.data?.studioName ?? "Your card"} narrow>
      <Card>
        {invited.failure?.kind === "refused" ? (
          <Blank
            icon="link"
            title="This link did not open"
            text={invited.failure.message}
            actions={[{ label: "Continue", onPress: goHome }]}
          />
        ) : (
          <Loaded reading={invited}>
            {({ clientName }) => (
              <Blank
                icon="user-check"
                title={`The card of ${clientName}`}
                text={`Accept to see its bookings and passes, and to book with it. You are signed in as ${me.email}.`}
                actions={[
                  { label: "Accept invitation", onPress: accept },
                  { label: "Not now", onPress: goHome },
                ]}
              />
            )}
          </Loaded>
        )}
      </Card>
    </Page>
  );
}
