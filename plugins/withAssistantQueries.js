const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCHEMES = ['claude', 'chatgpt', 'googlegemini'];
const PACKAGES = ['com.anthropic.claude', 'com.openai.chatgpt', 'com.google.android.apps.bard'];

const named = (name) => ({ $: { 'android:name': name } });

/** Both systems hide an assistant's app from the hand-off unless it is declared here. */
module.exports = function withAssistantQueries(config) {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.LSApplicationQueriesSchemes = SCHEMES;
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    queries.package = PACKAGES.map(named);
    for (const scheme of SCHEMES.filter((each) => !JSON.stringify(queries).includes(`"${each}"`))) {
      queries.intent.push({
        action: [named('android.intent.action.VIEW')],
        data: [{ $: { 'android:scheme': scheme } }],
      });
    }
    return mod;
  });
};
