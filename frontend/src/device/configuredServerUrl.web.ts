/** The server serves the web app itself. */
export function configuredServerUrl(): string {
  return window.location.origin;
}
