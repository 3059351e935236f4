const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const writeAndroidFiles = require('./writeAndroidFiles');

const named = (name) => ({ $: { 'android:name': name } });
const HOME = 'android.intent.category.HOME';

/** Puts the classes in ./android in place of react-native-android-widget's own. */
module.exports = function withAndroidWidget(config) {
  const widgetPackage = `${config.android.package}.widget`;

  config = withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const providers = [
      {
        'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
        'tools:node': 'remove',
      },
      {
        'android:name': `${widgetPackage}.HomeScreenImageProvider`,
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        'android:exported': 'true',
      },
    ];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const isOurs = ({ $ }) => providers.some((ours) => ours['android:name'] === $['android:name']);
    application.provider = [
      ...(application.provider ?? []).filter((provider) => !isOurs(provider)),
      ...providers.map(($) => ({ $ })),
    ];

    // Lets the provider ask which app is the home screen.
    const [queries] = manifest.manifest.queries;
    if (!JSON.stringify(queries).includes(HOME)) {
      queries.intent.push({
        action: [named('android.intent.action.MAIN')],
        category: [named(HOME)],
      });
    }
    return mod;
  });

  const sources = ['TodayWidget.java', 'HomeScreenImageProvider.java'].map((name) => [
    `java/${widgetPackage.replaceAll('.', '/')}/${name}`,
    fs
      .readFileSync(path.join(__dirname, 'android', name), 'utf8')
      .replace(/^package .*;/, `package ${widgetPackage};`),
  ]);
  return writeAndroidFiles(config, Object.fromEntries(sources));
};
