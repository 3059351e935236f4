import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKey } from '../hooks/useKey';
import { useLayout } from '../hooks/useLayout';
import { useColours } from '../theme/useColours';
import { linking } from './linking';
import { navigate, navigationRef, runEarlyNavigation } from './navigationRef';
import type { StackRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { stackScreens } from './screens';
import { TabBar } from './TabBar';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const screenOptions = {
  headerShown: false,
  // On the web any other presentation takes the screens underneath out of layout.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

const screens = (
  <Stack.Navigator
    screenOptions={screenOptions}
    screenLayout={({ route, children }) => (
      <ScreenFrame landmark={route.name !== 'Tabs'}>{children}</ScreenFrame>
    )}
  >
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {stackScreens.map(({ name, title, component }) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        options={{ title }}
        // Another note is another screen, so Back retraces the links that were followed.
        getId={name === 'Note' ? ({ params }) => (params as StackRoutes['Note']).id : undefined}
      />
    ))}
  </Stack.Navigator>
);

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Notes Habit Tracker'].filter(Boolean).join(' – '),
};

export function RootNavigator() {
  const { background } = useColours();
  const hasRail = useLayout() !== 'phone';
  const [tab, setTab] = useState<string>();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useKey(({ key, command, shift, alt, inDialog }) => {
    if (!command || shift || alt || key.toLowerCase() !== 'k') return false;
    if (!inDialog) navigate('Search');
    return true;
  });

  const followTab = () => {
    const tabs = navigationRef.getRootState()?.routes[0]?.state;
    setTab(tabs?.routes[tabs.index ?? 0]?.name);
  };

  return (
    <View style={styles.row}>
      {hasRail && <TabBar rail current={tab} />}
      <View style={styles.fill}>
        <NavigationContainer
          ref={navigationRef}
          theme={theme}
          linking={linking}
          documentTitle={documentTitle}
          onStateChange={followTab}
          onReady={() => {
            followTab();
            runEarlyNavigation();
          }}
        >
          {screens}
        </NavigationContainer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
