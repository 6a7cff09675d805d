import type { ReactNode } from "react";
import { useSignOut } from "../auth/api";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst } from "../components/overlays/overlayState";
import { useSignOutHere } from "../lock/useSignOutHere";
import { forgetSignIn } from "../store/account";
import { useAppDispatch, useAppSelector } from "../store/hooks";

export function SignOutCard({ offersEverywhere }: { offersEverywhere: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const hasEvents = useAppSelector((state) => state.calendar.isFollowing);
  const signOut = useSignOut();
  const signOutHere = useSignOutHere();

  async function signOutEverywhere(): Promise<void> {
    const isSure = await askFirst({
      title: "Sign out everywhere?",
      text: "Every phone and browser, this one too, will need a new code.",
      confirmLabel: "Sign out everywhere",
      isDestructive: true,
    });
    if (!isSure) return;
    await signOut({ everywhere: true });
    await dispatch(forgetSignIn());
  }

  return (
    <Card title="Sign-in">
      <RowList>
        <ListRow
          icon="log-out"
          title="Sign out"
          spoken="Sign out"
          detail={`Removes your data from this device${hasEvents ? " and its calendar" : ""}`}
          onPress={signOutHere}
        />
        {offersEverywhere && (
          <ListRow
            icon="smartphone"
            title="Sign out everywhere"
            spoken="Sign out everywhere"
            detail="For a lost phone or a shared computer"
            onPress={signOutEverywhere}
          />
        )}
      </RowList>
    </Card>
  );
}
