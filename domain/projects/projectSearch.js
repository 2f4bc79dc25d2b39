import { createSearchMatcher } from "../../utils/searchText";

/** Selects the projects with `status` whose name, customer or address match `searchText`. */
export function filterProjects(projects, { searchText, status }) {
  const matchesSearch = createSearchMatcher(searchText);
  return projects.filter(
    (project) =>
      (status === "all" || project.status === status) &&
      matchesSearch([project.name, project.customerName, project.siteAddressLabel].join(" ")),
  );
}
