import { useNavigationState } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { IsTopLevel } from "../src/components/PageHeader";
import { useLayout } from "../src/components/useLayout";
import { goHome } from "../src/navigation/goTo";
import { tabNames, type ScreenEntry } from "../src/navigation/screenEntry";
import { useMembership } from "../src/store/hooks";
import { NoStudioScreen } from "../src/studios/NoStudioScreen";
import { Coverable } from "./Coverable";
import { CrashGuard } from "./CrashGuard";
import { useMenu } from "./menu";

/** A tab, or an item of the side menu with no other page beneath it. */
function useIsTopLevel({ name }: ScreenEntry): boolean {
  const { hasSidebar } = useLayout();
  const isInMenu = useMenu().some(({ items }) => items.some(({ screen }) => screen === name));
  const isFirstPage = useNavigationState(({ routes }) => routes[1]?.name === name);
  return tabNames.includes(name) || (hasSidebar && isInMenu && isFirstPage);
}

export const ScreenFrame = memo(function ScreenFrame({ entry }: { entry: ScreenEntry }): ReactNode {
  const membership = useMembership();
  const isTopLevel = useIsTopLevel(entry);
  const Screen = membership || entry.worksWithoutStudio ? entry.component : NoStudioScreen;
  // Nothing typed or chosen for one studio carries over to the next.
  const studioKey = entry.worksWithoutStudio ? undefined : membership?.studio.id;
  return (
    <Coverable>
      <IsTopLevel value={isTopLevel}>
        <CrashGuard onLeave={goHome}>
          <Screen key={studioKey} />
        </CrashGuard>
      </IsTopLevel>
    </Coverable>
  );
});
