const lookEveryMs = 60 * 60_000;
const untouchedMs = 30_000;
const retryMs = 5000;

function hasOpenWork(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>("input, textarea")];
  return fields.some(({ value }) => value !== "") || document.querySelector("[aria-modal]") !== null;
}

/** Installs the service worker, and reloads into a new release once that would interrupt nothing. */
export function followReleases(): void {
  // Browsers offer service workers on https and on localhost alone.
  if (!("serviceWorker" in navigator)) return;
  const workers = navigator.serviceWorker;
  let isInstalled = workers.controller !== null;
  let touchedAtMs = 0;

  function reloadWhenIdle(): void {
    if (Date.now() - touchedAtMs < untouchedMs || hasOpenWork()) setTimeout(reloadWhenIdle, retryMs);
    else location.reload();
  }

  function lookForRelease(): void {
    workers
      .register("/app/sw.js")
      .then((registration) => registration.update())
      // Offline it fails, and the next look tries again.
      .catch(() => undefined);
  }

  workers.addEventListener("controllerchange", () => {
    if (isInstalled) reloadWhenIdle();
    isInstalled = true;
  });
  for (const type of ["pointerdown", "keydown"]) {
    window.addEventListener(type, () => (touchedAtMs = Date.now()), { capture: true });
  }
  window.addEventListener("load", lookForRelease);
  window.addEventListener("online", lookForRelease);
  document.addEventListener("visibilitychange", lookForRelease);
  setInterval(lookForRelease, lookEveryMs);
}
