import { formatCount } from "../../domain/measurements/formatQuantity";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

// Few receiving apps take more files at once.
const BATCH_SIZE = 30;

function createBatches(paths) {
  return Array.from({ length: Math.ceil(paths.length / BATCH_SIZE) }, (_, batchIndex) =>
    paths.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** One row for each batch of `paths`, which calls `onShare(batchPaths)`. */
export default function UnsentFileList({ paths, onShare }) {
  const batches = createBatches(paths);
  return (
    <Card layout="rows">
      {batches.map((batchPaths, batchIndex) => (
        <ListRow
          key={batchPaths[0]}
          leading={<IconTile icon="share-outline" />}
          title={`Share ${formatCount(batchPaths.length, "file")}`}
          subtitle={
            batches.length > 1
              ? `Part ${batchIndex + 1} of ${batches.length}`
              : "Photos and voice notes"
          }
          onPress={() => onShare(batchPaths)}
        />
      ))}
    </Card>
  );
}
