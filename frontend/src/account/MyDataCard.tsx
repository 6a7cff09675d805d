import { Refusal } from "@studiolo/contract/Refusal";
import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { forgetSignIn } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";
import { useDeleteAccount, useExportMyData } from "./api";
import { Consequences } from "./Consequences";

function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const names = useMe().memberships.flatMap(({ isOwner, studio }) => (isOwner ? studio.name : []));
  const deleteAccount = useDeleteAccount();

  async function confirm(): Promise<void> {
    await deleteAccount({});
    await dispatch(forgetSignIn());
    showToast("Your account is deleted");
  }

  return (
    <Sheet title="Delete your account?" lead="This cannot be undone." onClose={onClose}>
      <Consequences
        effects={[
          { icon: "user-x", text: "Your profile, chats and reviews are removed." },
          { icon: "calendar", text: "Your upcoming bookings are cancelled, and your family’s too." },
          {
            icon: "archive",
            text: "A studio keeps its payments. It keeps your name only if it made your card, or while you have a debt or a pass there.",
          },
        ]}
      />
      {names.length > 0 && (
        <Banner tone="caution" text={new Refusal("account_owns_studio", { names }).toBody().message} />
      )}
      <Button label="Delete my account" kind="danger" disabled={names.length > 0} onPress={confirm} />
    </Sheet>
  );
}

export function MyDataCard(): ReactNode {
  const exportMyData = useExportMyData();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card title="Your data">
      <RowList>
        <ListRow
          icon="download"
          title="Export my data"
          spoken="Export my data"
          detail="Bookings, passes, payments and chats, in one file"
          onPress={() => exportMyData({})}
        />
        <ListRow
          icon="trash-2"
          title="Delete account"
          spoken="Delete account"
          detail="See what it removes first"
          onPress={() => setIsDeleting(true)}
        />
      </RowList>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}
