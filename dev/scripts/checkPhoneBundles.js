// Exports the iOS and Android release bundles, and fails if either contains development code.
const { readFileSync } = require("node:fs");
const path = require("node:path");
const testLogins = require("../testLogins.json");
const { ROOT_DIRECTORY, runCommand } = require("./environment");

const PLATFORMS = ["ios", "android"];
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
// The dev/ workspace is also linked into node_modules under its package name.
const DEVELOPMENT_SOURCE = /^\/(dev|tests|node_modules\/parapet-preview)\//;

const readExportedFile = (filePath) => readFileSync(path.join(EXPORT_DIRECTORY, filePath));

function findViolations(platform) {
  const { bundle } = JSON.parse(readExportedFile("metadata.json")).fileMetadata[platform];
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
  if (!sources.includes("/app/App.js")) {
    throw new Error(`source map of ${bundle} does not list /app/App.js, so it cannot be checked`);
  }
  const violations = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (readExportedFile(bundle).includes(testLogins.password)) violations.push("the test password");
  return violations.map((violation) => `The ${platform} bundle contains ${violation}`);
}

process.env.PUBLIC_URL = "https://parapet.example.com";
const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
if (!runCommand("expo", ["export", ...platformArguments, "--source-maps"])) process.exit(1);

const violations = PLATFORMS.flatMap(findViolations);
console.log(violations.join("\n") || "Neither bundle contains development code.");
process.exitCode = violations.length > 0 ? 1 : 0;
