import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, palette, space } from "../../theme";
import { IsOnSurface } from "../Card";
import { Deferred } from "../Deferred";
import { InBottomSheet } from "../forms/TextBox";
import { IconButton } from "../IconButton";
import { Column, Row } from "../layout";
import { titleKind } from "../PageHeader";
import { RevealingScrollView } from "../RevealingScrollView";
import { Text } from "../Text";
import { useLayout } from "../useLayout";
import { AppModal } from "./AppModal";
import { askToDiscard, SheetHolds } from "./askToDiscard";
import { useOpenWork } from "./openWork";
import { OverlayHost } from "./OverlayHost";

interface SheetProps {
  title: string;
  lead?: string;
  onClose(): void;
  /** With unsaved input, closing asks first. */
  isEdited?: boolean;
  children: ReactNode;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

function RisingPanel({ onClose, isEdited, children }: Omit<SheetProps, "title">): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Deferred>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose={!isEdited}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
        onClose={onClose}
        topInset={top}
        maxDynamicContentSize={height - top - space.loose}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.rising}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom }}
        >
          <InBottomSheet value>{children}</InBottomSheet>
        </BottomSheetScrollView>
      </BottomSheet>
    </Deferred>
  );
}

function CentredPanel({ children }: Pick<SheetProps, "children">): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.centre}>
      <RevealingScrollView style={styles.centred}>{children}</RevealingScrollView>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on phones and a dialog on wide screens. It is open for as long as it is rendered. */
export function Sheet({ title, lead, onClose, isEdited, children }: SheetProps): ReactNode {
  const Panel = useLayout().isPhone ? RisingPanel : CentredPanel;
  const [holds, setHolds] = useState(0);
  const asksFirst = isEdited || holds > 0;

  async function close(): Promise<boolean> {
    const mayClose = !asksFirst || (await askToDiscard());
    if (mayClose) onClose();
    return mayClose;
  }
  useOpenWork("sheets", close);

  return (
    <AppModal spoken={title} onBack={close}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
        <Panel onClose={onClose} isEdited={asksFirst}>
          <Column gap="base" style={styles.content} testID="sheet">
            <Row>
              <Column grow gap="none">
                <Text kind={titleKind(title, true)} ink="navy" level={2}>
                  {title}
                </Text>
                {lead !== undefined && <Text kind="detail">{lead}</Text>}
              </Column>
              <IconButton icon="x" spoken="Close" bare onPress={close} />
            </Row>
            <SheetHolds value={setHolds}>
              <IsOnSurface value>{children}</IsOnSurface>
            </SheetHolds>
          </Column>
        </Panel>
        <OverlayHost />
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  rising: {
    borderTopLeftRadius: corner.feature,
    borderTopRightRadius: corner.feature,
    backgroundColor: palette.white,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: corner.full,
    backgroundColor: palette.navyTint,
  },
  centre: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  centred: {
    flexGrow: 0,
    width: 520,
    maxHeight: "90%",
    padding: space.tight,
    paddingTop: space.loose,
    borderRadius: corner.feature,
    backgroundColor: palette.white,
  },
  content: { paddingHorizontal: space.base, paddingBottom: space.base },
});
