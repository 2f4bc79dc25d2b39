import { useMemo } from "react";

import PhotoImportSheet from "../../../../components/capture/PhotoImportSheet";
import Button from "../../../../components/ui/Button";
import ButtonRow from "../../../../components/ui/ButtonRow";
import EmptyState from "../../../../components/ui/EmptyState";
import Screen from "../../../../components/ui/Screen";
import { useIsWindowNarrow } from "../../../../components/ui/useIsWindowNarrow";
import { usePhotoImport } from "../../../../hooks/capture/usePhotoImport";
import PhotoGrid from "../../photos/PhotoGrid";

/** Calls `onPick(photoId)` for one of the project's photos, or for the first that is imported. */
export default function BackgroundPicker({ project, onPick, onTakePhoto }) {
  const scope = useMemo(() => ({ projectId: project.id }), [project.id]);
  const { importPhotos, importState, dismissImport, stopImport } = usePhotoImport(
    ([photo]) => photo && onPick(photo.photoId),
  );
  const isNarrow = useIsWindowNarrow();
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : "camera"}
        label="Take photo"
        onPress={onTakePhoto}
      />
      <Button icon="images" label="From library" onPress={() => importPhotos(scope)} />
    </ButtonRow>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <PhotoGrid
        scope={scope}
        timeZone={project.timeZone}
        emptyState={
          <EmptyState
            icon="image-outline"
            title="Choose a picture of the roof"
            message="Use a drone photo, a screenshot or a photo of a drawing."
          />
        }
        onOpenPhoto={(photo) => photo && onPick(photo.id)}
      />
      <PhotoImportSheet importState={importState} onDismiss={dismissImport} onStop={stopImport} />
    </Screen>
  );
}
