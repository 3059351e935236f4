import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './themes';

export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <PaperThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <StatusBar style="auto" />
      {children}
    </PaperThemeProvider>
  );
}
