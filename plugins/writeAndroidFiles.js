const fs = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/** Writes `{ path under app/src/main: text }`, after every other plugin has written its own. */
module.exports = function writeAndroidFiles(config, files) {
  return withFinalizedMod(config, [
    'android',
    (mod) => {
      for (const [name, text] of Object.entries(files)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, text);
      }
      return mod;
    },
  ]);
};
