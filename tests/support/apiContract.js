import addFormats from "ajv-formats";
import Ajv from "ajv/dist/2020";

import openApi from "../../server/openapi.json";

// The server ignores unknown keys in a request (the *Input schemas), but never sends any.
function forbidUnknownReplyKeys([name, schema]) {
  return [name, name.endsWith("Input") ? schema : { additionalProperties: false, ...schema }];
}

// Ajv compiles a schema on first use, so a test file pays only for the routes that it calls.
const ajv = new Ajv({
  strict: false,
  allErrors: true,
  meta: false,
  validateSchema: false,
  inlineRefs: false,
  code: { optimize: false },
});
addFormats(ajv);
const schemas = Object.fromEntries(
  Object.entries(openApi.components.schemas).map(forbidUnknownReplyKeys),
);
ajv.addSchema({ components: { schemas } }, "api");

/** List how the JSON form of value violates the named schema of server/openapi.json. */
export function findSchemaViolations(schemaName, value) {
  const validate = ajv.getSchema(`api#/components/schemas/${schemaName}`);
  if (validate(JSON.parse(JSON.stringify(value ?? null)))) return [];
  return validate.errors.map(
    ({ instancePath, message, params }) =>
      `${schemaName}${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

function findBodyViolations(bodyDefinition, body) {
  const schema = bodyDefinition?.content?.["application/json"]?.schema;
  return schema ? findSchemaViolations(schema.$ref.split("/").at(-1), body) : [];
}

function findRequestViolations({ parameters = [], requestBody }, { query, body }) {
  const definitions = parameters.filter((parameter) => parameter.in === "query");
  const unknownNames = Object.keys(query).filter(
    (key) => query[key] !== undefined && !definitions.some(({ name }) => name === key),
  );
  const missingDefinitions = definitions.filter(
    ({ name, required }) => required && query[name] === undefined,
  );
  return [
    ...unknownNames.map((name) => `query parameter ${name} is not defined`),
    ...missingDefinitions.map(({ name }) => `query parameter ${name} is required`),
    ...findBodyViolations(requestBody, body),
  ];
}

function findReplyViolations({ responses }, { status = 200, body }) {
  const response = responses[status] ?? (status >= 400 ? responses.default : undefined);
  if (!response) return [`status must be one of ${Object.keys(responses)}, got ${status}`];
  return findBodyViolations(response, body);
}

/**
 * Wrap handleRequest, the handler of pattern ("GET /reports/:id"), so that a request or reply that
 * violates server/openapi.json fails the test. Violations go to console.error, because the app
 * would handle an exception as a dropped connection.
 */
export function enforceApiContract(pattern, handleRequest) {
  const [method, path] = pattern.split(" ");
  const operation = openApi.paths[path.replace(/:(\w+)/g, "{$1}")]?.[method.toLowerCase()];
  if (!operation) throw new Error(`server/openapi.json does not define ${pattern}`);

  function reportViolations(direction, violations) {
    if (violations.length === 0) return;
    console.error(`${pattern} ${direction} violates openapi.json:\n${violations.join("\n")}`);
  }

  return async (request) => {
    reportViolations("request", findRequestViolations(operation, request));
    const reply = await handleRequest(request);
    reportViolations("reply", findReplyViolations(operation, reply));
    return reply;
  };
}
