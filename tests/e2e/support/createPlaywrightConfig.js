import { defineConfig } from "@playwright/test";
import {
  findChromium,
  PYTHON,
  PYTHON_ENVIRONMENT,
  ROOT_DIRECTORY,
} from "../../../dev/scripts/environment";

const SERVER_START_TIMEOUT_MS = 15 * 60_000;

function createWebServers({ name, apiPort, previewPort, isSeeded }) {
  const exportDirectory = `dist/${name}`;
  const commonOptions = { cwd: ROOT_DIRECTORY, timeout: SERVER_START_TIMEOUT_MS };
  return [
    {
      ...commonOptions,
      name: "Preview",
      command:
        `(cd dev && npx expo export -p web --no-minify --output-dir ${exportDirectory}) && ` +
        `node tests/e2e/support/servePreview.js dev/${exportDirectory} ${previewPort}`,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      url: `http://127.0.0.1:${previewPort}`,
    },
    {
      ...commonOptions,
      name: "API",
      command: `exec "${PYTHON}" tests/e2e/support/e2e_server.py --port ${apiPort} ${isSeeded ? "--seed" : ""}`,
      env: PYTHON_ENVIRONMENT,
      url: `http://127.0.0.1:${apiPort}/health`,
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
  ];
}

/**
 * Returns a configuration that exports the preview and starts the API on the given ports. With
 * E2E_PREVIEW_URL and E2E_SERVER_URL set, it uses those running servers instead.
 */
export function createPlaywrightConfig(servers, overrides) {
  return defineConfig(
    {
      outputDir: `${ROOT_DIRECTORY}/test-results/${servers.name}`,
      fullyParallel: true,
      forbidOnly: Boolean(process.env.CI),
      reporter: "list",
      timeout: 240_000,
      expect: { timeout: 40_000 },
      use: {
        baseURL: process.env.E2E_PREVIEW_URL ?? `http://localhost:${servers.previewPort}`,
        serverUrl: process.env.E2E_SERVER_URL ?? `http://localhost:${servers.apiPort}`,
        actionTimeout: 40_000,
        navigationTimeout: 180_000,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/Chicago",
        contextOptions: { reducedMotion: "reduce" },
        screenshot: "only-on-failure",
        launchOptions: {
          executablePath: findChromium(),
          args: [
            "--disable-gpu",
            "--disable-quic",
            "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
            "--use-fake-device-for-media-stream",
            "--use-fake-ui-for-media-stream",
          ],
        },
      },
      webServer: process.env.E2E_PREVIEW_URL ? [] : createWebServers(servers),
    },
    overrides,
  );
}
