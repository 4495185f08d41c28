import { Platform } from 'react-native';

/** Props for a switch or a radio button, since react-native-web presses only a plain button on Space. */
export const pressOnSpace = (press: () => void) =>
  Platform.OS === 'web' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
