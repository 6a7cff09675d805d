import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useLiveUpdates } from "../src/api/useLiveUpdates";
import { useCurrentAccount } from "../src/auth/api";
import { NameScreen } from "../src/auth/NameScreen";
import { SignInScreen } from "../src/auth/SignInScreen";
import { iconFont } from "../src/components/Icon";
import { Loaded } from "../src/components/Loaded";
import { useAppSelector } from "../src/store/hooks";
import { fontFiles } from "../src/theme";
import { Shell } from "./Shell";

/** Sign-in stands outside the navigators, so that a link survives it and opens afterwards. */
export function Entrance(): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const token = useAppSelector((state) => state.account.token);
  const account = useCurrentAccount();
  useLiveUpdates();

  if (token === undefined || (!hasFonts && !fontError)) return null;
  if (token === null) return <SignInScreen />;
  if (!account.data) return <Loaded reading={account}>{() => null}</Loaded>;
  return account.data.name ? <Shell /> : <NameScreen />;
}
