import { execFileSync } from "node:child_process";
import createAppConfig from "../../app.config";
import { PYTHON, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from "../../dev/scripts/environment";

const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  PUBLIC_URL: "https://roofs.example.com",
  APPLE_TEAM_ID: "ABCDE12345",
  IOS_BUNDLE_ID: "com.example.roofs.ios",
  ANDROID_PACKAGE: "com.example.roofs.android",
  ANDROID_CERT_FINGERPRINTS: "AB:CD",
};

function createConfig(environment) {
  jest.replaceProperty(process, "env", { ...RELEASE_ENVIRONMENT, ...environment });
  try {
    return createAppConfig();
  } finally {
    jest.restoreAllMocks();
  }
}

function readJsonOutput(command, commandArguments) {
  const env = { ...process.env, ...PYTHON_ENVIRONMENT, ...RELEASE_ENVIRONMENT, EXPO_OFFLINE: "1" };
  return JSON.parse(execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, env }));
}

function resolveNativeModules(platform) {
  const script = require.resolve("expo/bin/autolinking");
  return readJsonOutput(process.execPath, [script, "resolve", "--platform", platform, "--json"]);
}

function getAssociationFile(fileName) {
  const script =
    "from dev.server.app import create_dev_app;" +
    `print(create_dev_app().test_client().get("/.well-known/${fileName}").text)`;
  return readJsonOutput(PYTHON, ["-c", script]);
}

describe("server address", () => {
  test.each([
    ["an HTTP address", { PUBLIC_URL: "http://roofs.example.com" }],
    ["a missing address", { PUBLIC_URL: undefined }],
    ["an address without a scheme", { PUBLIC_URL: "roofs.example.com" }],
    [
      "HTTP in a build profile",
      {
        PUBLIC_URL: "http://roofs.example.com",
        NODE_ENV: "development",
        EAS_BUILD_PROFILE: "preview",
      },
    ],
  ])("a release build refuses %s", (_description, environment) => {
    expect(() => createConfig(environment)).toThrow("PUBLIC_URL must be an https:// address");
  });

  test("a development build accepts an HTTP address", () => {
    const config = createConfig({
      NODE_ENV: "development",
      PUBLIC_URL: "http://laptop.local:5050",
    });

    expect(config.extra.serverUrl).toBe("http://laptop.local:5050");
  });

  test("spaces, capitals and a trailing slash are removed", () => {
    const config = createConfig({ PUBLIC_URL: " https://Roofs.example.com/ " });

    expect(config.extra.serverUrl).toBe("https://roofs.example.com");
  });

  test("an address with a path is refused", () => {
    expect(() => createConfig({ PUBLIC_URL: "https://example.com/roofs" })).toThrow(
      "without a path",
    );
  });
});

describe("the server's association files, given the same settings", () => {
  test("associate the iOS app with report links on the server's host", () => {
    const { ios } = createConfig();

    const { details } = getAssociationFile("apple-app-site-association").applinks;

    expect(ios.associatedDomains).toEqual(["applinks:roofs.example.com"]);
    expect(details).toEqual([
      { appIDs: [`${ios.appleTeamId}.${ios.bundleIdentifier}`], components: [{ "/": "/r/*" }] },
    ]);
  });

  test("associate the Android app with report links on the server's host", () => {
    const { android } = createConfig();

    const statements = getAssociationFile("assetlinks.json");

    expect(android.intentFilters).toMatchObject([
      {
        autoVerify: true,
        data: [{ scheme: "https", host: "roofs.example.com", pathPrefix: "/r/" }],
      },
    ]);
    expect(statements).toMatchObject([{ target: { package_name: android.package } }]);
  });
});

describe("the generated native projects", () => {
  let infoPlist;
  let manifest;
  let gradleProperties;

  beforeAll(() => {
    const config = readJsonOutput(process.execPath, [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ]);
    infoPlist = config.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
    gradleProperties = config._internal.modResults.android.gradleProperties;
  });

  test("describe only the iOS permissions that the app uses", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      // expo-dev-client adds this one, and removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSSpeechRecognitionUsageDescription",
    ]);
  });

  test("declare only the Android permissions that the app uses", () => {
    const names = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    expect(names.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_MEDIA_LOCATION",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test("adopt the scene life cycle on iOS", () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  test("compile Android's camera module without ML Kit", () => {
    const { configuration } = resolveNativeModules("android");

    expect(configuration.buildFromSource).toContain("expo-camera");
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: "expo.camera.barcode-scanner-enabled", value: "false" }),
    );
  });

  test("link the speech support module on iOS", () => {
    const { modules } = resolveNativeModules("apple");

    expect(modules.flatMap(({ pods }) => pods).map(({ podName }) => podName)).toContain(
      "SpeechSupport",
    );
  });

  test("run in the background on iOS only for the upload task", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test("register the parapet scheme on both platforms", () => {
    const intentFilters = manifest.application[0].activity[0]["intent-filter"];

    expect(intentFilters.flatMap(({ data }) => data)).toContainEqual({
      $: { "android:scheme": "parapet" },
    });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("parapet");
  });
});
