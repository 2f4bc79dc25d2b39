const { version } = require("./package.json");

const PRIMARY_COLOR = "#2563EB";
const NAVY_COLOR = "#14263F";
const DEFAULT_APP_ID = "app.parapet.field";
const DEVELOPMENT_SERVER_URL = "http://localhost:5050";

const cameraPermission = "Parapet uses the camera to photograph the roof for your reports.";
const microphonePermission = "Parapet uses the microphone to record your voice notes.";
const speechRecognitionPermission = "Parapet transcribes your voice notes on this phone.";
const photosPermission = "Parapet adds the photos that you choose to your reports.";
const savePhotosPermission = "Parapet saves a photo to your library when you choose Save Image.";
// App Store Connect requires this text because expo-location links Core Motion. No call prompts.
const motionPermission = "Parapet uses the motion sensors to record which way each photo faces.";
const faceIDPermission = "Parapet uses Face ID to unlock your projects.";
const locationWhenInUsePermission =
  "Parapet stamps each photo with the spot where you took it, and guides you back to that spot.";

// Libraries and Expo's template declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const PLUGINS = [
  "./plugins/withCurrentLaunchIntent",
  "./plugins/withoutBackgroundFetch",
  "./plugins/withoutIcloudBackup",
  ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
  "expo-background-task",
  // Built with Xcode 27, an app without the scene life cycle asserts at launch.
  ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  // Android honours barcodeScannerEnabled only because package.json builds the module from source.
  ["expo-camera", { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
  ["expo-dev-client", { addGeneratedScheme: false }],
  ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
  ["expo-local-authentication", { faceIDPermission }],
  [
    "expo-location",
    {
      locationWhenInUsePermission,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: motionPermission,
    },
  ],
  [
    "expo-media-library",
    {
      photosPermission,
      savePhotosPermission,
      isAccessMediaLocationEnabled: true,
      granularPermissions: [],
    },
  ],
  [
    "expo-notifications",
    { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR, defaultChannel: "default" },
  ],
  ["expo-secure-store", { faceIDPermission }],
  ["expo-sensors", { motionPermission }],
  ["expo-speech-recognition", { microphonePermission, speechRecognitionPermission }],
  [
    "expo-splash-screen",
    { image: "./assets/splash-icon.png", imageWidth: 112, backgroundColor: NAVY_COLOR },
  ],
];

function getServerUrl({ PUBLIC_URL, NODE_ENV, EAS_BUILD_PROFILE = "development" }) {
  const isRelease = NODE_ENV === "production" || EAS_BUILD_PROFILE !== "development";
  const address = PUBLIC_URL?.trim() || DEVELOPMENT_SERVER_URL;
  const url = URL.parse(address);
  if (isRelease && url?.protocol !== "https:") {
    throw new Error(`PUBLIC_URL must be an https:// address in a release build, got ${PUBLIC_URL}`);
  }
  if (!url || url.href !== `${url.origin}/`) {
    throw new Error(`PUBLIC_URL must be a scheme and a host without a path, got ${PUBLIC_URL}`);
  }
  return url;
}

module.exports = function createAppConfig() {
  const { env } = process;
  const serverUrl = getServerUrl(env);

  return {
    name: "Parapet",
    slug: "parapet",
    scheme: "parapet",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: PRIMARY_COLOR,
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: env.IOS_BUNDLE_ID || DEFAULT_APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      buildNumber: env.BUILD_NUMBER || "1",
      supportsTablet: true,
      associatedDomains: [`applinks:${serverUrl.hostname}`],
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: env.ANDROID_PACKAGE || DEFAULT_APP_ID,
      versionCode: Number(env.BUILD_NUMBER || 1),
      googleServicesFile: env.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: PRIMARY_COLOR,
      },
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: serverUrl.hostname, pathPrefix: "/r/" }],
        },
      ],
    },
    plugins: PLUGINS,
    extra: { serverUrl: serverUrl.origin, eas: { projectId: env.EAS_PROJECT_ID } },
  };
};
