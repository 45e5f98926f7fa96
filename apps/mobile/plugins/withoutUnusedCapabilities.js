const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets always ask for remote push. Our alerts are all local. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always asks for background fetch, which a location task does not use. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (plist) => {
    const modes = plist.modResults.UIBackgroundModes;
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });

/** List it first in app.json: the first plugin's changes are made last. */
module.exports = function withoutUnusedCapabilities(config) {
  return withoutRemotePush(withoutBackgroundFetch(config));
};
