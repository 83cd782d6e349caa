/** Reports the mouse and keyboard until the returned function is called. */
export function watchInput(onInput: () => void): () => void {
  const stopper = new AbortController();
  for (const type of ['pointerdown', 'keydown', 'wheel'])
    window.addEventListener(type, onInput, {
      capture: true,
      passive: true,
      signal: stopper.signal,
    });
  return () => stopper.abort();
}
