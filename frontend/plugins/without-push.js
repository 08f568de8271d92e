const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push, which the app does not use and a free Apple account cannot sign. */
module.exports = (config) =>
  withEntitlementsPlist(config, (withEntitlements) => {
    delete withEntitlements.modResults['aps-environment'];
    return withEntitlements;
  });
