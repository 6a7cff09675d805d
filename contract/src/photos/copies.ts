/** The longest edge of each stored copy, in pixels. */
export const copyEdges = { small: 480, medium: 960, large: 1920 } as const;
export type CopySize = keyof typeof copyEdges;
export const copySizes = Object.keys(copyEdges) as CopySize[];

export function photoPath(photoId: string, size: CopySize): string {
  return `/photos/${photoId}/${size}.jpg`;
}
