import { useEffect, useId, type ReactNode } from "react";
import { ConfirmDialog } from "./ConfirmDialog";
import { addOverlayHost, useOverlayState } from "./overlayState";
import { ToastView } from "./ToastView";

/** Draws the toast and the open question. A phone shows nothing above a modal unless it stands inside it. */
export function OverlayHost({ isRoot }: { isRoot?: boolean }): ReactNode {
  const id = useId();
  const { toast, question, hosts } = useOverlayState();
  useEffect(() => (isRoot ? undefined : addOverlayHost(id)), [id, isRoot]);
  if (hosts.at(-1) !== (isRoot ? undefined : id)) return null;
  return (
    <>
      {toast && <ToastView {...toast} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
