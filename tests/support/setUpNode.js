import { assertNoConsoleOutput, recordConsoleOutput } from "./consoleOutput";
import { loadSqlJs } from "./fakes/database";

// Compiling WebAssembly takes real time, which a test under fake timers cannot wait for.
beforeAll(() => loadSqlJs());

beforeEach(recordConsoleOutput);
afterEach(assertNoConsoleOutput);
