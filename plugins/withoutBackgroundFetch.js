const { withInfoPlist } = require("expo/config-plugins");

/** Removes the iOS background mode that expo-task-manager adds. The upload task uses "processing". */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
