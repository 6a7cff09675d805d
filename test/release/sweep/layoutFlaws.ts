/** Runs in the browser, so it uses nothing from outside its own body. */
export function layoutFlaws(): string[] {
  const minTarget = 44;
  const slack = 1.5;
  const controls =
    "a[href], button, input, select, textarea, summary, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch]";
  const root = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");

  function rangeOf(node: Text, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function overflowOf(node: Text) {
    let text = rangeOf(node).getBoundingClientRect();
    let scrollsDown = false;
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      const isForScreenReaders = edge.width === 1 && edge.height === 1;
      const scrollsSideways = /auto|scroll/.test(style.overflowX);
      if (isForScreenReaders || scrollsSideways) return null;
      // An ellipsis is fine on something that opens the whole text.
      const isShortened = style.textOverflow === "ellipsis" || style.webkitLineClamp !== "none";
      if (isShortened && box.closest(controls)) text = edge;
      scrollsDown ||= /auto|scroll/.test(style.overflowY);

      const hasEdge =
        style.overflowX !== "visible" ||
        style.borderRightWidth !== "0px" ||
        style.backgroundColor !== "rgba(0, 0, 0, 0)";
      if (hasEdge && (text.right > edge.right + slack || text.left < edge.left - slack)) return "overflows";
      if (!scrollsDown && style.overflowY === "hidden" && text.bottom > edge.bottom + 2 * slack)
        return "is cut off";
    }
    return null;
  }

  /** Addresses and very long words have to break somewhere. Other scripts are as wide as the machine's fonts. */
  function brokenWordOf(node: Text) {
    if (/[/@]/.test(node.data) || rangeOf(node).getClientRects().length < 2) return null;
    const isBroken = ({ 0: word, index }) =>
      word.length <= 14 &&
      new Set([...rangeOf(node, index, index + word.length).getClientRects()].map(({ top }) => top)).size > 1;
    const words = [...node.data.matchAll(/[\p{Script=Latin}\d€.,:]+/gu)];
    return words.some(isBroken) ? "breaks inside a word" : null;
  }

  const flaws = [];
  if (document.documentElement.scrollWidth > innerWidth) flaws.push("the page scrolls sideways");

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    if (!node.data.trim() || !isShown(node.parentElement) || node.parentElement.matches("textarea")) continue;
    const flaw = overflowOf(node) ?? brokenWordOf(node);
    if (flaw) flaws.push(`“${node.data.slice(0, 40)}” ${flaw}`);
  }

  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    // WCAG excepts a link within a sentence.
    if (getComputedStyle(control).display === "inline") continue;
    const { width, height } = (control.closest("label") ?? control).getBoundingClientRect();
    if (Math.round(Math.min(width, height)) >= minTarget) continue;
    const name = (control.ariaLabel ?? control.textContent) || control.outerHTML;
    flaws.push(`“${name.slice(0, 40)}” is a target of ${Math.round(width)} × ${Math.round(height)}`);
  }
  return flaws;
}
