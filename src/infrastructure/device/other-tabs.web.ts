/** A channel hears every tab of this browser but its own. */
const signOuts = new BroadcastChannel('mailrx.sign-outs');

export const announceSignOut = (accountId: string): void =>
  signOuts.postMessage(accountId);

/** Reports who signs out in another tab, until the returned function is called. */
export function watchSignOuts(
  onSignOut: (accountId: unknown) => void,
): () => void {
  const listener = ({ data }: MessageEvent<unknown>): void => onSignOut(data);
  signOuts.addEventListener('message', listener);
  return () => signOuts.removeEventListener('message', listener);
}
