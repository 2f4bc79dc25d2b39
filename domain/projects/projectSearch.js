function normalizeText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’.]/g, "")
    .replace(/[,-]/g, " ")
    .toLowerCase();
}

/** Matches every word of `searchText` in name or address, whatever its case, accents or punctuation. */
export function filterProjects(projects, { searchText, status }) {
  const words = normalizeText(searchText).split(/\s+/);
  return projects.filter((project) => {
    const text = normalizeText(`${project.name} ${project.siteAddressLabel}`);
    return (
      (status === "all" || project.status === status) && words.every((word) => text.includes(word))
    );
  });
}
