// Runs the server's Python with the given arguments, with `parapet` and `dev` importable.
const { assertServerInstalled, PYTHON, runCommand } = require("./environment");

assertServerInstalled();
process.exitCode = runCommand(PYTHON, process.argv.slice(2)) ? 0 : 1;
