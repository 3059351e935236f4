import type { ComponentType } from 'react';
import { TodosScreen } from '../screens/todos/TodosScreen';
import { lazyScreen } from './lazyScreen';
import type { StackRoutes, TabName } from './routes';

// Each screen declares its own route's props, which a table cannot tell apart.
type AnyScreen = ComponentType<never>;

export const tabScreens: Partial<Record<TabName, AnyScreen>> = {
  Today: lazyScreen(async () => (await import('../screens/today/TodayScreen')).TodayScreen),
  Notes: lazyScreen(async () => (await import('../screens/notes/NotesScreen')).NotesScreen),
  Todos: TodosScreen,
  Habits: lazyScreen(async () => (await import('../screens/habits/HabitsScreen')).HabitsScreen),
  More: lazyScreen(async () => (await import('../screens/more/MoreScreen')).MoreScreen),
};

export const stackScreens: { name: keyof StackRoutes; title: string; component: AnyScreen }[] = [
  {
    name: 'Note',
    title: 'Note',
    component: lazyScreen(async () => (await import('../screens/notes/NoteScreen')).NoteScreen),
  },
  {
    name: 'Search',
    title: 'Search',
    component: lazyScreen(async () => (await import('../screens/notes/SearchScreen')).SearchScreen),
  },
  {
    name: 'History',
    title: 'Version history',
    component: lazyScreen(
      async () => (await import('../screens/notes/HistoryScreen')).HistoryScreen,
    ),
  },
  {
    name: 'Graph',
    title: 'Graph',
    component: lazyScreen(async () => (await import('../screens/notes/GraphScreen')).GraphScreen),
  },
  {
    name: 'Habit',
    title: 'Habit',
    component: lazyScreen(async () => (await import('../screens/habits/HabitScreen')).HabitScreen),
  },
  {
    name: 'SavedLinks',
    title: 'Saved links',
    component: lazyScreen(
      async () => (await import('../screens/more/SavedLinksScreen')).SavedLinksScreen,
    ),
  },
  {
    name: 'Paywall',
    title: 'Pro',
    component: lazyScreen(
      async () => (await import('../screens/more/PaywallScreen')).PaywallScreen,
    ),
  },
  {
    name: 'Settings',
    title: 'Settings',
    component: lazyScreen(
      async () => (await import('../screens/more/SettingsScreen')).SettingsScreen,
    ),
  },
];
