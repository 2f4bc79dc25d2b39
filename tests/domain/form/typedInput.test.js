import { extractEmail } from "../../../domain/auth/signInInput";
import { parseCoordinates } from "../../../domain/projects/coordinates";
import { filterProjects } from "../../../domain/projects/projectSearch";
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
    const projects = filterProjects([{ [key]: name }], { searchText, status: "all" });

    expect(projects).toHaveLength(isMatch ? 1 : 0);
  });
});
