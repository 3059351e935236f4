import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import type { TabRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { screens } from './screens';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const hasBar = useLayout() === 'phone';
  return (
    <Tab.Navigator
      backBehavior="history"
      detachInactiveScreens={Platform.OS !== 'web'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={({ state }) => hasBar && <TabBar current={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ name, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screens[name] as ComponentType}
          options={{ title: label }}
        />
      ))}
    </Tab.Navigator>
  );
}
