const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const writeAndroidFiles = require('./writeAndroidFiles');

const NOTES = '<include domain="file" path="Notes" />';

/**
 * Android's backup takes the device's own notes folder, which alone rebuilds everything. A restored
 * database would give a second phone the first one's device id, and a folder grant it never had.
 */
module.exports = function withNotesOnlyBackup(config) {
  config = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_content',
      'android:dataExtractionRules': '@xml/extraction_rules',
    });
    return mod;
  });
  return writeAndroidFiles(config, {
    'res/xml/backup_content.xml': `<full-backup-content>${NOTES}</full-backup-content>\n`,
    'res/xml/extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${NOTES}</cloud-backup>
  <device-transfer>${NOTES}</device-transfer>
</data-extraction-rules>\n`,
  });
};
