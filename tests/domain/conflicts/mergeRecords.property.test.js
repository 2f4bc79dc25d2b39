// The records are generated from the descriptors, so a new type or field is tested without a change.
import * as fc from "fast-check";

import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import { getChildFields, getRootField } from "../../../domain/conflicts/recordFields";
import { RECORD_TYPES } from "../../../domain/records/recordTypes";

const PROPERTY_OPTIONS = { seed: Number(process.env.MERGE_SEED ?? 1), numRuns: 100 };
const SIDES = ["local", "server"];

// The fields that the descriptors cannot list, because the server decides their keys.
const UNDECLARED_DEFAULTS = {
  observations: { status: "pending" },
  notifyPrefs: { reportSubmitted: true, analysisDone: true },
};

// A scenario has the three versions of a part of a record, the result that is expected when every
// conflict is answered with "local" (localResult) or with "server", and the number of conflicts.
const VERSION_NAMES = ["base", "local", "server", "localResult", "serverResult"];

function buildScenario(getVersion, conflictCount = 0) {
  const versions = VERSION_NAMES.map((name) => [name, getVersion(name)]);
  return { ...Object.fromEntries(versions), conflictCount };
}

function joinScenarios(scenarios, joinVersions) {
  return buildScenario(
    (name) => joinVersions(scenarios.map((scenario) => scenario[name])),
    scenarios.reduce((sum, { conflictCount }) => sum + conflictCount, 0),
  );
}

const wrapScenario = (scenario, wrap) =>
  buildScenario((name) => wrap(scenario[name]), scenario.conflictCount);

// Each case lists which value the versions have, in the order of VERSION_NAMES.
const VALUE_CASES = ["aaaaa", "ababb", "aabbb", "abbbb"];
const CONFLICTING_VALUE_CASE = "abcbc";
// "-" is an absent item or line.
const PRESENCE_CASES = ["aaaaa", "-a-aa", "--aaa", "-aaaa", "a-a--", "aa---", "a----"];
const DELETED_AND_EDITED_CASES = ["a-b-b", "ab-b-"];

function expandCase(letters, buildValue) {
  return buildScenario(
    (name) => buildValue(letters[VERSION_NAMES.indexOf(name)]),
    letters[3] === letters[4] ? 0 : 1,
  );
}

const buildValues = (field, path, letter) =>
  Object.fromEntries(field.keys.map((key) => [key, `${path} ${letter}`]));

function getFields(parentField) {
  const defaults = UNDECLARED_DEFAULTS[parentField.key] ?? parentField.defaults;
  return getChildFields(parentField, [defaults]);
}

function createValueArbitrary(field, path) {
  return fc
    .constantFrom(...VALUE_CASES, ...(field.isHidden ? [] : [CONFLICTING_VALUE_CASE]))
    .map((letters) => expandCase(letters, (letter) => buildValues(field, path, letter)));
}

function createListArbitrary(field, path, createItemArbitrary) {
  return fc
    .tuple(...[0, 1, 2].map((index) => createItemArbitrary(`${path}.${index}`)))
    .map((scenarios) => joinScenarios(scenarios, (lists) => ({ [field.key]: lists.flat() })));
}

function createPresenceArbitrary(cases, buildItem) {
  return fc
    .constantFrom(...cases)
    .map((letters) => expandCase(letters, (letter) => (letter === "-" ? [] : [buildItem(letter)])));
}

function createLineArbitrary(field, path) {
  const id = { [field.idKey]: path };
  const buildLine = (letter) =>
    Object.assign(
      { ...id },
      ...getFields(field).map((child) =>
        child.kind === "set" ? { [child.key]: [] } : buildValues(child, path, letter),
      ),
    );
  return fc.oneof(
    createPresenceArbitrary([...PRESENCE_CASES, ...DELETED_AND_EDITED_CASES], buildLine),
    createObjectArbitrary(field, path).map((scenario) =>
      wrapScenario(scenario, (line) => [{ ...line, ...id }]),
    ),
  );
}

const ARBITRARY_FACTORIES_BY_KIND = {
  value: createValueArbitrary,
  set: (field, path) =>
    createListArbitrary(field, path, (item) => createPresenceArbitrary(PRESENCE_CASES, () => item)),
  lines: (field, path) =>
    createListArbitrary(field, path, (linePath) => createLineArbitrary(field, linePath)),
  object: (field, path) =>
    createObjectArbitrary(field, path).map((scenario) =>
      wrapScenario(scenario, (object) => ({ [field.key]: object })),
    ),
};

function createObjectArbitrary(parentField, path) {
  const arbitraries = getFields(parentField).map((field) =>
    ARBITRARY_FACTORIES_BY_KIND[field.kind](field, `${path}/${field.key}`),
  );
  return fc
    .tuple(...arbitraries)
    .map((scenarios) => joinScenarios(scenarios, (objects) => Object.assign({}, ...objects)));
}

/** Sort every list, because the order in which both sides' additions appear is not specified. */
function sortLists(value) {
  if (Array.isArray(value)) {
    // An item of a set is its path. A line's path is its ID, which is a prefix of its other texts.
    const getPath = (item) =>
      typeof item === "string" ? item : Object.values(item).flat().filter(Boolean).sort()[0];
    return value
      .map(sortLists)
      .sort((first, second) => getPath(first).localeCompare(getPath(second)));
  }
  return value && typeof value === "object"
    ? Object.fromEntries(Object.entries(value).map(([key, item]) => [key, sortLists(item)]))
    : value;
}

const EDITABLE_TYPES = RECORD_TYPES.filter((type) => type.getEditableFields);

describe.each(EDITABLE_TYPES)("$key", ({ tableName, reportType }) => {
  const scenarioArbitrary = createObjectArbitrary(getRootField(tableName, { reportType }), "");

  function mergeScenario({ base, local, server }, choices) {
    const [baseRecord, localRecord, serverRecord] = [base, local, server].map((record) =>
      reportType ? { ...record, reportType } : record,
    );
    return mergeRecords(tableName, { baseRecord, localRecord, serverRecord }, choices);
  }

  test("leaves exactly the changes that both sides made undecided", () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const choices = mergeScenario(scenario).conflicts.map(({ choice }) => choice);

        expect(choices).toEqual(Array(scenario.conflictCount).fill(null));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(SIDES)("keeps each one-sided change when every answer is %s", (side) => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const { conflicts } = mergeScenario(scenario);
        const choices = Object.fromEntries(conflicts.map(({ id }) => [id, side]));

        const { record } = mergeScenario(scenario, choices);

        expect(sortLists(record)).toMatchObject(sortLists(scenario[`${side}Result`]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
