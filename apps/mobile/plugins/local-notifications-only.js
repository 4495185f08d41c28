const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for Apple's remote push, which the app does not use and a free developer account
// cannot sign. Plugins change files in reverse order, so this one stands first in app.json.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
