import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";

const usualIcons = { info: "info", good: "tick", caution: "alert", danger: "alert" } as const;

interface NoteProps {
  /** Without it, nothing is drawn. */
  text: string | undefined;
  tone?: keyof typeof usualIcons;
  icon?: IconName;
}

export function Note({ text, tone = "info", icon = usualIcons[tone] }: NoteProps): ReactNode {
  if (!text) return null;
  return (
    <p className={`note ${tone}`} role={tone === "danger" ? "alert" : undefined}>
      <Icon name={icon} />
      <span>{text}</span>
    </p>
  );
}
