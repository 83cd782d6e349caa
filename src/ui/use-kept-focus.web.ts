import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Props for a page, so that coming back to it by keyboard returns to the control that was left. */
export function useKeptFocus(): object {
  const last = useRef<HTMLElement>(null);
  const onTop = useIsFocused();
  useEffect(() => {
    // A press on the tab bar keeps the focus there.
    if (onTop && document.activeElement === document.body)
      last.current?.focus({ preventScroll: true });
  }, [onTop]);
  return {
    onFocus({ target }: { target: HTMLElement }) {
      last.current = target.matches(':focus-visible:not(input)')
        ? target
        : null;
    },
  };
}
