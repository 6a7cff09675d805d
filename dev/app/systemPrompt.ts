import { palette } from "@studiolo/contract/tokens";

/** A strip above the app, standing in for a window of the phone's own. It covers and blocks nothing. */
export function systemStrip<Tag extends "aside" | "details">(
  tag: Tag,
  testId: string,
): HTMLElementTagNameMap[Tag] {
  const strip = document.createElement(tag);
  strip.dataset.testid = testId;
  strip.style.cssText = `position: relative; z-index: 10000; padding: 4px 12px; font: 13px/32px system-ui;
    color: ${palette.white}; background: ${palette.text}`;
  document.body.style.cssText = "display: flex; flex-direction: column";
  document.getElementById("root")?.style.setProperty("min-height", "0");
  document.body.prepend(strip);
  return strip;
}

/** Resolves to the label of the button that was pressed. */
export function systemPrompt<Label extends string>(
  testId: string,
  text: string,
  labels: Label[],
): Promise<Label> {
  const strip = systemStrip("aside", testId);
  strip.append(text);
  return new Promise((resolve) => {
    for (const label of labels) {
      const button = document.createElement("button");
      button.textContent = label;
      button.style.cssText = "margin-left: 8px; min-height: 28px";
      button.onclick = () => {
        strip.remove();
        resolve(label);
      };
      strip.append(button);
    }
  });
}
