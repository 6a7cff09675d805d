import { afterSwitch } from "../navigation/afterSwitch";
import { membershipChosen } from "../store/account";
import { useAppDispatch, useMe } from "../store/hooks";

/** Makes one of the account's studios the active one, in client mode, and stays on the present screen. */
export function useEnterAsClient(): (studioId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const { memberships } = useMe();
  return async (studioId) => {
    const membership = memberships.find(({ studio, role }) => studio.id === studioId && role === "client");
    if (!membership) return;
    const switched = afterSwitch();
    dispatch(membershipChosen({ ...membership }));
    await switched;
  };
}
