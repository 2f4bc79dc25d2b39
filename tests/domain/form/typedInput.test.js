import { extractEmail } from "../../../domain/auth/signInInput";
import { parseCoordinates } from "../../../domain/projects/coordinates";
import { createProjectFilter } from "../../../domain/projects/projectSearch";
import {
  coordinateCases,
  emailCases,
  searchCases,
} from "../../../server/tests/cases/typed-input.json";

test.each(coordinateCases)("parses the coordinates $text", ({ text, expected }) => {
  const { position, problem } = parseCoordinates(text);

  expect(problem ?? [position.lat, position.lng]).toEqual(expected);
});

test.each(emailCases)("extracts the address from $text", ({ text, expected }) => {
  expect(extractEmail(text)).toBe(expected);
});

describe.each(["name", "customerName", "siteAddressLabel"])("project search in %s", (key) => {
  test.each(searchCases)("$searchText in $name is $isMatch", ({ searchText, name, isMatch }) => {
    const projects = [{ [key]: name }].filter(createProjectFilter({ searchText }));

    expect(projects).toHaveLength(isMatch ? 1 : 0);
  });
});
