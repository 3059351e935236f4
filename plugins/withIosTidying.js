const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Takes back what expo-widgets claims for features we do not use, and names the iCloud folder. */
module.exports = function withIosTidying(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    for (const container of Object.values(mod.modResults.NSUbiquitousContainers)) {
      container.NSUbiquitousContainerName = config.name;
    }
    return mod;
  });
};
