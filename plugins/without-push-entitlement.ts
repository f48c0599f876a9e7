import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications adds. Deadline reminders are local, so they need none. */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
