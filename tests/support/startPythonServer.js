import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { PYTHON, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from "../../dev/scripts/environment";

/**
 * Run a Python program that prints one line of JSON once it serves requests, and exits when its
 * standard input closes. Returns that JSON's fields with stop().
 */
export async function startPythonServer(pythonArguments, importDirectories = []) {
  const PYTHONPATH = [PYTHON_ENVIRONMENT.PYTHONPATH, ...importDirectories].join(path.delimiter);
  const child = spawn(PYTHON, pythonArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PYTHONPATH },
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exitEvent = once(child, "exit");

  async function stop() {
    child.stdin.end();
    await exitEvent;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    return { ...JSON.parse(line), stop };
  }
  throw new Error(`${pythonArguments.join(" ")} exited with status ${(await exitEvent)[0]}`);
}
