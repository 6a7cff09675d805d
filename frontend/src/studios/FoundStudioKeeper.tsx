import { useEffect, type ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { activeMembership, membershipChosen } from "../store/account";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { useStudioDetails } from "./api";

/** A studio that was found but not yet booked does not come with the account, so it is kept current here. */
export function FoundStudioKeeper(): ReactNode {
  const dispatch = useAppDispatch();
  const found = useAppSelector(({ account }) =>
    activeMembership(account) === account.chosen ? account.chosen : null,
  );
  const studio = useStudioDetails(found && {}).data;
  useEffect(() => {
    if (found && studio && !shallowEqual(found.studio, studio))
      dispatch(membershipChosen({ ...found, studio }));
  }, [found, studio, dispatch]);
  return null;
}
