import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Notes Habit Tracker',
  slug: 'notes-habit-tracker',
  version,
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
