/** A page has no say in how the browser previews it. */
export function hideFromAppSwitcher(): () => void {
  return () => {};
}
