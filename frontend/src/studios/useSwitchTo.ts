import type { Membership } from "@studiolo/contract/auth/routes";
import type { Studio } from "@studiolo/contract/studios/routes";
import { useCallback } from "react";
import { leaveOpenWork } from "../components/overlays/openWork";
import { afterSwitch } from "../navigation/afterSwitch";
import { goHome } from "../navigation/goTo";
import { membershipChosen } from "../store/account";
import { useAppDispatch } from "../store/hooks";

/** Anyone can open any studio as a client, before they have a card there. */
export function asClientOf(studio: Studio): Membership {
  return { studio, role: "client", staffId: null, isOwner: false };
}

/** Makes a membership the active one, goes to its first tab, and then runs `open`. */
export function useSwitchTo(): (membership: Membership, open?: () => void) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (membership, open) => {
      if (!(await leaveOpenWork("pageForms"))) return;
      const switched = afterSwitch();
      dispatch(membershipChosen({ ...membership }));
      await switched;
      goHome();
      open?.();
    },
    [dispatch],
  );
}
