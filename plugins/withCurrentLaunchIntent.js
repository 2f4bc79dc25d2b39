const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Android recreates an activity with the intent that first started it. Reopening the app would
// then open an old report link or notification again.
const DISCARD_REPLAYED_INTENT = `    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

// When a link revives a killed activity, it arrives here before JavaScript can listen. Storing it
// makes Linking.getInitialURL return it.
const STORE_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

function insertAfterLine(src, anchor, tag, newSrc) {
  return CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 1, comment: "//" })
    .contents;
}

/** Makes MainActivity's intent always the link that the user has just tapped, or none. */
module.exports = function withCurrentLaunchIntent(config) {
  return withMainActivity(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertAfterLine(
      file.contents,
      /override fun onCreate\(/,
      "discard-replayed-intent",
      DISCARD_REPLAYED_INTENT,
    );
    file.contents = insertAfterLine(
      file.contents,
      /^class MainActivity/,
      "store-new-intent",
      STORE_NEW_INTENT,
    );
    return modConfig;
  });
};
