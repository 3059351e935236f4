import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The stores need an id of the publisher's own; see docs/phones.md. */
const appId = process.env.APP_ID ?? 'app.noteshabittracker';
const widget = { name: 'TodayWidget', description: 'What is due, and today’s habits.' };

const config: ExpoConfig = {
  name: 'Notes Habit Tracker',
  slug: 'notes-habit-tracker',
  version,
  scheme: 'noteshabits',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0F766E',
    },
    // Asked for by Expo's template and libraries, for features that this app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  // A plugin's changes are made after those of the plugins below it, so ours come first.
  plugins: [
    './plugins/withIosTidying',
    './plugins/withAssistantQueries',
    './plugins/withAndroidWidget',
    './plugins/withLinksRunOnce',
    './plugins/withNotesOnlyBackup',
    'react-native-cloud-storage',
    [
      'expo-audio',
      {
        microphonePermission: 'Records the voice notes that you add to your notes.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            ...widget,
            displayName: 'Today',
            supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: 'Today',
            minWidth: '180dp',
            minHeight: '180dp',
            targetCellWidth: 4,
            targetCellHeight: 3,
            resizeMode: 'horizontal|vertical',
            // Midnight has its own alarm. This makes up for a lost alarm or a new time zone.
            updatePeriodMillis: 3 * 60 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

export default config;
