import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

/** The desktop's addresses. On phones, incoming URLs are actions, which are checked before they run. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    // Puts the tabs under any screen that is opened by its address, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: 'today',
          Notes: 'notes',
          Todos: 'todos/:mode?',
          Habits: 'habits',
          More: 'more',
        },
      },
      Note: { path: 'notes/:id', parse: { line: Number, offset: Number, length: Number } },
      History: 'notes/:noteId/history',
      Habit: 'habits/:id',
      Search: 'search',
      Graph: 'graph',
      SavedLinks: 'links',
      Paywall: 'pro',
      Settings: 'settings',
    },
  },
};
