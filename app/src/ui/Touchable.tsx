import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & { style?: ViewProps['style']; onPress: () => void };

/** The base of every control. It dims while pressed, and its role defaults to `button`. */
export function Touchable({ style, onPress, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled === true && { opacity: 0.45 }]}
    />
  );
}
