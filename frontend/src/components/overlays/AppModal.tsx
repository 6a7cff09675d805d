import { useContext, type ReactNode } from "react";
import { BackHandler, Modal } from "react-native";
import { Lockable, ModalLock } from "./Lockable";
import { Veil } from "./Veil";

interface AppModalProps {
  spoken: string;
  /** Android's back button, or Escape. */
  onBack(): void;
  children: ReactNode;
}

/** The app's only modal. A modal is a window of its own, above the lock too, so it draws the lock again. */
export function AppModal({ spoken, onBack, children }: AppModalProps): ReactNode {
  const lock = useContext(ModalLock);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={lock ? "Locked" : spoken}
      onRequestClose={lock ? BackHandler.exitApp : onBack}
    >
      <Lockable>{children}</Lockable>
      {lock}
      <Veil />
    </Modal>
  );
}
