interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Props that let Space press a checkbox or radio in a browser, where React Native Web does so only for buttons. */
export function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyPress) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
