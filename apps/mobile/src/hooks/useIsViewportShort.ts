import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const MIN_VIEWPORT_HEIGHT = 470;

/** Whether the keyboard leaves too little height for both a form and the bars above it. */
export function useIsViewportShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardHeight > 0 && height - keyboardHeight < MIN_VIEWPORT_HEIGHT * fontScale;
}
