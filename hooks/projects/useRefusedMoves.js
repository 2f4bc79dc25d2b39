import { clearRefusedMoves, getRefusedMoveCount } from "../../database/queries/photos/photoMoves";
import { useAsyncAction } from "../useAsyncAction";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

const TABLE_NAMES = ["settings"];

/** Get the number of photos whose move the server has refused since the last dismissMoves. */
export function useRefusedMoves() {
  const { database } = useSession();
  const { data: photoCount = 0 } = useDatabaseQuery(getRefusedMoveCount, TABLE_NAMES);
  const { run: dismissMoves } = useAsyncAction(() => clearRefusedMoves(database));
  return { photoCount, dismissMoves };
}
