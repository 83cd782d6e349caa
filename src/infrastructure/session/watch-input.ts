/** On a phone, the root view sees every touch. */
export const watchInput =
  (_onInput: () => void): (() => void) =>
  () =>
    undefined;
