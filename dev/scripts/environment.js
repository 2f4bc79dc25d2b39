const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON = path.join(SERVER_DIRECTORY, ".venv/bin/python");
// Makes the packages `parapet` and `dev` importable.
const PYTHON_ENVIRONMENT = { PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter) };
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error("chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

function assertServerInstalled() {
  if (existsSync(PYTHON)) return;
  console.error(
    "server/.venv is missing. Run: python3 -m venv server/.venv && " +
      "server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

/** Runs a command in the repository root, and returns whether it exited with status 0. */
function runCommand(command, commandArguments) {
  const env = { ...process.env, ...PYTHON_ENVIRONMENT };
  const { error, status } = spawnSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: "inherit",
  });
  if (error) throw error;
  return status === 0;
}

module.exports = {
  assertServerInstalled,
  findChromium,
  PYTHON,
  PYTHON_ENVIRONMENT,
  ROOT_DIRECTORY,
  runCommand,
};
