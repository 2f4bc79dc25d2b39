import { createPlaywrightConfig } from "../../tests/e2e/support/createPlaywrightConfig";

export default createPlaywrightConfig(
  { name: "screenshots", apiPort: 5052, previewPort: 8084, isSeeded: true },
  {
    testMatch: "*.shots.js",
    timeout: 600_000,
    use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
  },
);
