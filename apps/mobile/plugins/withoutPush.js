const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, and every notification here is local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
