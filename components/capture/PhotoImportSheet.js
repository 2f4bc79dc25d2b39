import {
  describeDuplicates,
  describeImportCount,
  describeMissingMetadata,
  getSaveFailureMessage,
  UNATTACHED_MESSAGE,
} from "../../domain/capture/captureMessages";
import { formatCount } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import ProgressBar from "../ui/ProgressBar";
import Sheet from "../ui/Sheet";

/** Shows the `importState` of usePhotoImport: its progress, then any problems. */
export default function PhotoImportSheet({ importState, onDismiss, onStop }) {
  if (!importState) return null;
  const { isRunning, totalCount, photos, unreadableNames, errorCode } = importState;

  if (isRunning) {
    const processedCount = photos.length + unreadableNames.length;
    return (
      <Sheet
        title={`Adding photo ${processedCount + 1} of ${totalCount}`}
        onClose={onDismiss}
        footer={onStop && <Button variant="neutral" label="Stop" onPress={onStop} />}
      >
        <ProgressBar progress={processedCount / totalCount} label="Photos added" />
        <AppText color="textSecondary">Each photo keeps its own location and time.</AppText>
      </Sheet>
    );
  }

  const missingMetadata = describeMissingMetadata(importState);
  const duplicates = describeDuplicates(importState);
  return (
    <Sheet
      title={describeImportCount(importState)}
      onClose={onDismiss}
      footer={<Button label="OK" onPress={onDismiss} />}
    >
      {missingMetadata ? <AppText color="textSecondary">{missingMetadata}</AppText> : null}
      {duplicates ? <Banner icon="copy-outline" message={duplicates} /> : null}
      {errorCode && (
        <Banner tone="error" title="Import stopped." message={getSaveFailureMessage(errorCode)} />
      )}
      {photos.some((photo) => !photo.isAttached) && <Banner message={UNATTACHED_MESSAGE} />}
      {unreadableNames.length > 0 && (
        <>
          <Banner
            title={`${formatCount(unreadableNames.length, "file")} couldn't be read.`}
            message={`Check that ${unreadableNames.length === 1 ? "it" : "each one"} opens in your photo library, then add it again.`}
          />
          <Card layout="rows">
            {unreadableNames.map((name, index) => (
              <ListRow key={index} icon="document-outline" title={name} />
            ))}
          </Card>
        </>
      )}
    </Sheet>
  );
}
