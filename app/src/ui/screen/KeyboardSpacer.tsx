import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsScreenFocused } from '../../state/screen-focus.ts';
import { ScreenFrameContext } from './screen-frame.ts';

/** Takes the height that the keyboard covers, so that the end of the list above it stays reachable. */
export function KeyboardSpacer(): ReactElement {
  const { bottomInset } = use(ScreenFrameContext);
  const isFocused = useIsScreenFocused();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return <View style={{ height: isFocused ? Math.max(keyboardHeight - bottomInset, 0) : 0 }} />;
}
