import { useMemo } from "react";

import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import Screen from "../../../components/ui/Screen";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { getCoverPhotoId, getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import EditorGate from "../reports/EditorGate";
import PhotoGrid from "./PhotoGrid";

function CoverPhotoGrid({ navigation, editor }) {
  const { report: inspection, project, updateFields } = editor;
  const scope = useMemo(() => ({ photoIds: getReportPhotoIds(inspection) }), [inspection]);
  const selection = {
    isSingle: true,
    selectedIds: new Set([getCoverPhotoId(inspection)]),
    togglePhotos: ([coverPhotoId]) => updateFields({ coverPhotoId }),
  };
  return (
    <Screen isScrollable={false} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <PhotoGrid
        scope={scope}
        timeZone={project.timeZone}
        selection={selection}
        emptyState={<EmptyState icon="images-outline" title="This inspection has no photos" />}
      />
    </Screen>
  );
}

export default function CoverPhotoScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Cover photo" subtitle="Tap the photo for the cover">
      {editor.project && <CoverPhotoGrid navigation={navigation} editor={editor} />}
    </EditorGate>
  );
}
