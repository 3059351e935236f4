import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKey } from '../hooks/useKey';
import { useLayout } from '../hooks/useLayout';
import { useColours } from '../theme/useColours';
import { usePreloadedScreens } from './lazyScreen';
import { linking } from './linking';
import { navigate, navigationRef, runEarlyNavigation } from './navigationRef';
import { StackNavigator } from './StackNavigator';
import { TabBar } from './TabBar';

const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }) =>
    `${options?.title ?? route?.name} – Notes Habit Tracker`,
};

export function RootNavigator() {
  const { background } = useColours();
  const hasRail = useLayout() !== 'phone';
  const [tab, setTab] = useState<string>();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  usePreloadedScreens();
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
          <StackNavigator />
        </NavigationContainer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
