import { format } from "node:util";

const unexpectedCalls = [];

function createCallRecorder(methodName) {
  return (...values) => {
    unexpectedCalls.push(new Error(`Unexpected console.${methodName}: ${format(...values)}`));
  };
}

export function assertNoConsoleOutput() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

/**
 * Record console.error and console.warn for assertNoConsoleOutput. A test that expects output calls
 * jest.spyOn(console, methodName).mockImplementation(), which lasts until the next test starts.
 */
export function recordConsoleOutput() {
  console.error = createCallRecorder("error");
  console.warn = createCallRecorder("warn");
}
