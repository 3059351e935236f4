import type { ComponentType } from 'react';
import { lazyScreen } from './lazyScreen';
import type { StackRoutes, TabName } from './routes';

// Each screen declares its own route's props, which a table cannot tell apart.
type AnyScreen = ComponentType<never>;

export const tabScreens: Partial<Record<TabName, AnyScreen>> = {
  More: lazyScreen(async () => (await import('../screens/more/MoreScreen')).MoreScreen),
};

export const stackScreens: { name: keyof StackRoutes; title: string; component: AnyScreen }[] = [];
