import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from '../components/Icon';
import { darkTheme, lightTheme } from './themes';

// Paper's own icon has the role "img" and no name, which screen readers stumble over.
const settings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} colour={color} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme} settings={settings}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
