import { createContext, useContext, useEffect, type Dispatch, type SetStateAction } from "react";
import { askFirst, type Question } from "./overlayState";

const unsaved: Question = {
  title: "Discard your changes?",
  text: "What you entered has not been saved.",
  confirmLabel: "Discard",
  keepLabel: "Keep editing",
  isDestructive: true,
};

const unanswered: Question = {
  title: "It may have been saved",
  text: "No answer has come back. If you leave, check whether it was saved before you enter it again.",
  confirmLabel: "Leave and check",
  keepLabel: "Stay",
};

let unansweredSaves = 0;

export function askToDiscard(): Promise<boolean> {
  return askFirst(unansweredSaves > 0 ? unanswered : unsaved);
}

/** While a save has no answer, the question must not say that nothing was saved. */
export function useUnansweredSave(isUnanswered: boolean): void {
  useEffect(() => {
    if (!isUnanswered) return;
    unansweredSaves += 1;
    return () => void (unansweredSaves -= 1);
  }, [isUnanswered]);
}

/** Counts the parts of a sheet that want a question before it closes. */
export const SheetHolds = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** For a form inside a sheet, which cannot pass the sheet its `isEdited`. */
export function useAskBeforeClosing(shouldAsk: boolean): void {
  const setHolds = useContext(SheetHolds);
  useEffect(() => {
    if (!shouldAsk || !setHolds) return;
    setHolds((holds) => holds + 1);
    return () => setHolds((holds) => holds - 1);
  }, [shouldAsk, setHolds]);
}
