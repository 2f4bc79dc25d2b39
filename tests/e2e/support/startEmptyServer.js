import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { PYTHON, PYTHON_ENVIRONMENT } from "../../../dev/scripts/environment";
import { startPythonServer } from "../../support/startPythonServer";
import { TestServer } from "./TestServer";

/** Returns a TestServer without any organisation, with `runFlaskCommand(...arguments)` and `stop()`. */
export async function startEmptyServer() {
  const { url, environment, stop } = await startPythonServer(["tests/e2e/support/empty_server.py"]);
  const env = { ...process.env, ...PYTHON_ENVIRONMENT, ...environment };
  const runFlaskCommand = (...commandArguments) =>
    promisify(execFile)(PYTHON, ["-m", "dev.server", ...commandArguments], { env });
  return Object.assign(new TestServer(url), { runFlaskCommand, stop });
}
