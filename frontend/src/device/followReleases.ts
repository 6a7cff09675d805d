/** A phone gets its releases from the store. */
export function followReleases(): void {}
