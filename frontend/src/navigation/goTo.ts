import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useRoute,
  type ParamListBase,
} from "@react-navigation/native";
import { tabNames, type ScreenName, type ScreenParams } from "./screenEntry";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [params?: ScreenParams[Name]]
  : [params: ScreenParams[Name]];

const isOnTab = (): boolean => tabNames.includes(navigationRef.getCurrentRoute()?.name as ScreenName);

/** Opens a screen. Going to a tab closes the pages above it. */
export function goTo<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  navigationRef.dispatch(
    tabNames.includes(name) && !isOnTab()
      ? CommonActions.navigate("Tabs", { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params as object | undefined),
  );
}

/** Opens a screen and closes every other page, as a menu that is always in view does. */
export function startFrom(name: ScreenName): void {
  const stack = navigationRef.getRootState();
  if (!stack || tabNames.includes(name)) return goTo(name);
  const page = stack.routes.find((route) => route.name === name && !route.params) ?? { name };
  const routes = [...stack.routes.slice(0, 1), page];
  navigationRef.dispatch({ type: "RESET", payload: { routes }, target: stack.key });
}

/** Opens a page in place of the present one, so that Back skips it. */
export function replaceWith<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params as object | undefined));
}

/** The first tab of the present mode. */
export function goHome(): void {
  navigationRef.dispatch(CommonActions.reset({ routes: [{ name: "Tabs" }] }));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else goHome();
}

export function useParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
