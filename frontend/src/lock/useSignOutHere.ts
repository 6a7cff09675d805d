import { ignoreFailure } from "../api/failure";
import { useSignOut } from "../auth/api";
import { forgetSignIn } from "../store/account";
import { useAppDispatch } from "../store/hooks";

/** Works offline too: the device then forgets the only copy of its token. */
export function useSignOutHere(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  return async () => {
    await signOut({}).catch(ignoreFailure);
    await dispatch(forgetSignIn());
  };
}
