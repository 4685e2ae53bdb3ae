import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens.ts';

const ColorsContext = createContext(lightColors);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts({
    Fraunces_600SemiBold,
    Inter_400Regular,
    Inter_600SemiBold,
    MaterialDesignIcons,
  });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ColorsContext value={isDark ? darkColors : lightColors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}
