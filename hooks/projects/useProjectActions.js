import { movePhotos } from "../../database/queries/photos/photoMoves";
import { insertProject, updateProject } from "../../database/queries/projects";
import { getErrorMessage } from "../../domain/errorMessages";
import { describeMove } from "../../domain/projects/projectMessages";
import { buildFieldProject } from "../../domain/records/projectType";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** Get the operations on projects, which all work offline. Each rejects if it fails. */
export function useProjectActions() {
  const { createId } = useServices();
  const { database, user } = useSession();
  const showToast = useToast();

  return {
    /** Resolves to the new project's ID. */
    async createProject(fields) {
      const id = createId();
      await insertProject(database, buildFieldProject(user, { ...fields, id }));
      return id;
    },

    updateProject: (projectId, fields) => updateProject(database, projectId, fields),

    /** Move photos between two projects, and say what happened. Resolves to the moved IDs. */
    async movePhotos(photoIds, source, target) {
      const move = await movePhotos(database, user, photoIds, target.id);
      const undoMove = () =>
        movePhotos(database, user, move.movedIds, source.id).catch((error) =>
          showToast({ message: getErrorMessage(error) }),
        );
      showToast({
        message: describeMove(move, target.name),
        ...(move.movedIds.length > 0 && { actionLabel: "Undo", onAction: undoMove }),
      });
      return move.movedIds;
    },
  };
}
