const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are scheduled on the phone, so the app needs none of the push entitlement that
 * expo-notifications adds. List this before that plugin: the one listed first has the last word.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
};
