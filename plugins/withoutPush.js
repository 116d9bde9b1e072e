const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes away the push entitlement that expo-notifications always adds: the reminder is local.
 * List it before expo-notifications, since the mod that is listed first runs last.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    const { 'aps-environment': push, ...modResults } = entitlements.modResults;
    return { ...entitlements, modResults };
  });
