import { createPlaywrightConfig } from "./tests/e2e/support/createPlaywrightConfig";

export default createPlaywrightConfig(
  { name: "e2e", apiPort: 5051, previewPort: 8083, isSeeded: false },
  { testDir: "tests/e2e", testMatch: "*.spec.js" },
);
