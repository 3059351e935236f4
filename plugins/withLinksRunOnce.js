const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = 'override fun onCreate(savedInstanceState: Bundle?) {';
const FORGET_LINK = `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromRecents || savedInstanceState != null) intent.data = null`;

/**
 * Android hands an activity its first intent again when it is recreated or reopened from Recents,
 * so a link that had added a task would add it again.
 */
module.exports = function withLinksRunOnce(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to extend.');
    if (!contents.includes(FORGET_LINK)) {
      mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + FORGET_LINK);
    }
    return mod;
  });
};
