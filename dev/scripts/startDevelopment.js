const { concurrently } = require("concurrently");
const testLogins = require("../testLogins.json");
const {
  assertServerInstalled,
  PYTHON,
  PYTHON_ENVIRONMENT,
  ROOT_DIRECTORY,
  runCommand,
} = require("./environment");

const API_PORT = 5050;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// A phone needs this computer's address on the network; everything else works on loopback.
const DEV_HOST = process.env.DEV_HOST;
const host = DEV_HOST ?? "localhost";
const publicUrl = process.env.PUBLIC_URL ?? `http://${host}:${API_PORT}`;

function printAddresses() {
  const logins = testLogins.users.map(({ label, email }) => `  ${label.padEnd(17)}${email}`);
  console.log(`
Parapet
  Browser preview  http://localhost:${PREVIEW_PORT}  (the first load takes a minute or two)
  API              ${publicUrl}
  Admin console    ${publicUrl}/console
  Mailbox          ${publicUrl}/dev/mailbox
  Metro (phone)    http://${host}:${METRO_PORT}

Test logins, all with the password ${testLogins.password}
${logins.join("\n")}
`);
}

function startProcesses() {
  const server = `"${PYTHON}" -m dev.server`;
  const commandsByName = {
    api: `${server} run --reload --host ${DEV_HOST ?? "127.0.0.1"} --port ${API_PORT}`,
    worker: `${server} run-worker`,
    metro: `expo start --dev-client --port ${METRO_PORT} --host ${DEV_HOST ? "lan" : "localhost"}`,
    preview: `expo start dev --port ${PREVIEW_PORT} --host localhost`,
  };
  const env = {
    ...PYTHON_ENVIRONMENT,
    PUBLIC_URL: publicUrl,
    EXPO_PUBLIC_SERVER_URL: publicUrl,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  const commands = Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command,
    env,
  }));
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ["failure", "success"],
    prefixColors: ["auto"],
  });
  result.catch(() => process.exit(1));
}

assertServerInstalled();
if (!runCommand(PYTHON, ["-m", "dev.server", "prepare-database"])) process.exit(1);
printAddresses();
startProcesses();
