const frameMs = 16;

/** Runs the work once what is being drawn now is on the screen. Returns the function that calls it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, frameMs)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
