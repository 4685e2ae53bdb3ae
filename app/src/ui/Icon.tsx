import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from './theme/ThemeProvider.tsx';
import { tones, type ColorName, type Tone } from './theme/tokens.ts';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
}

/** Icons are decorative. The control that contains one provides the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps & { color?: ColorName }): ReactElement {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function CircledIcon({ name, size = 40, tone = 'accent' }: IconProps & { tone?: Tone }): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}
