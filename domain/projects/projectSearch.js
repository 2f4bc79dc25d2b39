import { createSearchMatcher } from "../../utils/searchText";

/** Creates a predicate for the projects with `status` whose name, customer or address match. */
export function createProjectFilter({ searchText, status = "all" }) {
  const matchesSearch = createSearchMatcher(searchText);
  return (project) =>
    (status === "all" || project.status === status) &&
    matchesSearch([project.name, project.customerName, project.siteAddressLabel].join(" "));
}
