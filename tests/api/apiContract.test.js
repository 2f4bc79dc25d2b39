import { enforceApiContract, findSchemaViolations } from "../support/apiContract";
import * as factories from "../support/factories";

const { buildOrg, buildUser, PROJECT_ID } = factories;

describe("the record factories", () => {
  const entries = Object.entries(factories).filter(([name]) => name.startsWith("build"));

  test.each(entries)("%s matches the schema of its name", (factoryName, buildRecord) => {
    const { reportType, ...record } = buildRecord();

    expect(findSchemaViolations(factoryName.replace("build", ""), record)).toEqual([]);
  });
});

describe("enforceApiContract", () => {
  async function getViolations(pattern, request, reply) {
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    await enforceApiContract(pattern, () => reply)({ query: {}, ...request });
    return consoleError.mock.calls.join("\n");
  }

  test("reports a request body without a required key", async () => {
    const violations = await getViolations("POST /auth/code", { body: {} }, { status: 204 });

    expect(violations).toContain("must have required property 'email'");
  });

  test("reports an unknown query parameter", async () => {
    const request = { query: { projectId: PROJECT_ID } };

    const violations = await getViolations("GET /projects", request, { status: 304 });

    expect(violations).toContain("query parameter projectId is not defined");
  });

  test("reports a status that the route never returns", async () => {
    const violations = await getViolations("POST /auth/signout", {}, { status: 200 });

    expect(violations).toContain("got 200");
  });

  test("reports a reply key that the server never sends", async () => {
    const body = { user: buildUser({ nickname: "D" }), org: buildOrg() };

    expect(await getViolations("GET /me", {}, { body })).toContain("nickname");
  });

  test("rejects a route that the server lacks", () => {
    expect(() => enforceApiContract("GET /unknown", () => ({}))).toThrow("GET /unknown");
  });
});
