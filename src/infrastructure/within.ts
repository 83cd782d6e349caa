/** What `work` gives, or null if it takes longer than `ms`. The work itself carries on. */
export function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const patience = new Promise<null>((resolve) => {
    timer = setTimeout(resolve, ms, null);
  });
  return Promise.race([work, patience]).finally(() => clearTimeout(timer));
}
