import { useContext, type ReactNode } from "react";
import { Modal } from "react-native";
import { Privacy, Veil } from "./Veil";

interface AppModalProps {
  spoken: string;
  /** Android's back button, or Escape. */
  onBack(): void;
  children: ReactNode;
}

/** The app's only modal. A modal is a window of its own, above the lock too, so it has to hide by itself. */
export function AppModal({ spoken, onBack, children }: AppModalProps): ReactNode {
  if (useContext(Privacy) === "locked") return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={spoken}
      onRequestClose={onBack}
    >
      {children}
      <Veil />
    </Modal>
  );
}
