const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The attribute covers a directory's whole contents: the databases, photos and recordings.
const EXCLUDE_DOCUMENTS = `    var documentsUrl = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    do {
      try documentsUrl.setResourceValues(backupValues)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/** The iOS counterpart of Android's `allowBackup: false`. expo-file-system has no such option. */
module.exports = function withoutIcloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = CodeGenerator.mergeContents({
      src: file.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: "exclude-documents-from-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
