import { useState } from "react";

import ProjectRows from "../../../components/projects/ProjectRows";
import AppText from "../../../components/ui/AppText";
import SearchField from "../../../components/ui/SearchField";
import Sheet from "../../../components/ui/Sheet";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { canAddToProject } from "../../../domain/permissions";
import { groupProjects } from "../../../domain/projects/projectOrder";
import { createProjectFilter } from "../../../domain/projects/projectSearch";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useLocatedProjects } from "../../../hooks/projects/useLocatedProjects";
import { useProjectActions } from "../../../hooks/projects/useProjectActions";
import { useProjects } from "../../../hooks/projects/useProjects";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";

const MAX_ROW_COUNT = 20;

function getHint(matchCount, searchText) {
  if (matchCount > MAX_ROW_COUNT) return `Search to find ${matchCount - MAX_ROW_COUNT} more.`;
  if (matchCount > 0) return "Each photo keeps its time and position.";
  return searchText
    ? "No matching projects."
    : "You have no other project. Create one on the Projects screen.";
}

/** Offers the other projects, starting with those where the photos were taken. */
export default function MovePhotosSheet({ project, photoIds, onMoved, onClose }) {
  const { user } = useSession();
  const { units } = usePreferences();
  const { movePhotos } = useProjectActions();
  const [searchText, setSearchText] = useState("");
  const [selectedIds] = useState(photoIds);
  const { data: projects } = useProjects();
  const { data: photosById } = usePhotos(selectedIds);
  const fix = [...(photosById?.values() ?? [])].find(({ lat }) => lat !== null) ?? null;
  const matchesSearch = createProjectFilter({ searchText });
  const { here, recent, other } = groupProjects(
    useLocatedProjects(projects, fix).filter(
      (entry) =>
        entry.id !== project.id &&
        canAddToProject(entry.project, user) &&
        matchesSearch(entry.project),
    ),
  );
  const matches = [...here, ...recent, ...other];

  const move = useAsyncAction(async (target) => {
    const movedIds = await movePhotos(selectedIds, project, target);
    onClose();
    if (movedIds.length > 0) onMoved?.();
  });

  return (
    <Sheet title={`Move ${formatCount(selectedIds.length, "photo")} to`} onClose={onClose}>
      <SearchField placeholder="Search projects" value={searchText} onChangeText={setSearchText} />
      {projects && photosById && (
        <>
          {matches.length > 0 && (
            <ProjectRows
              entries={matches.slice(0, MAX_ROW_COUNT)}
              units={units}
              onSelect={move.run}
            />
          )}
          <AppText variant="small" color="textSecondary">
            {getHint(matches.length, searchText)}
          </AppText>
        </>
      )}
    </Sheet>
  );
}
