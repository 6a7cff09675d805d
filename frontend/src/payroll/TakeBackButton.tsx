import type { ReactNode } from "react";
import type { IconName } from "../components/Icon";
import { IconButton } from "../components/IconButton";
import { askFirst } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";

const icons = { Remove: "trash-2", Undo: "rotate-ccw" } satisfies Record<string, IconName>;

interface TakeBackButtonProps {
  verb: keyof typeof icons;
  /** "the bonus of €20.00" */
  what: string;
  consequence: string;
  onAgree(): Promise<unknown>;
}

/** Lets a manager take back a mistaken line of a statement, after a question. */
export function TakeBackButton({ verb, what, consequence, onAgree }: TakeBackButtonProps): ReactNode {
  if (useStudio().role !== "manager") return null;

  async function takeBack(): Promise<void> {
    const question = {
      title: `${verb} ${what}?`,
      text: consequence,
      confirmLabel: verb,
      isDestructive: true,
    };
    if (await askFirst(question)) await onAgree();
  }

  return <IconButton bare ink="faint" icon={icons[verb]} spoken={`${verb} ${what}`} onPress={takeBack} />;
}
