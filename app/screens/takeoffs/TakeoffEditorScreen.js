import { useState } from "react";

import TextField from "../../../components/form/TextField";
import TakeoffTotalsCard from "../../../components/takeoffs/TakeoffTotalsCard";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import MenuSheet from "../../../components/ui/MenuSheet";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { LIMITS } from "../../../constants/catalog";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useReportEditor } from "../../../hooks/reports/useReportEditor";
import { useReportSharing } from "../../../hooks/reports/useReportSharing";
import { createFieldsRecipe } from "../../../domain/reports/recipes";
import { calculateTakeoffTotals, TAKEOFF_KINDS } from "../../../domain/takeoffs/takeoffTotals";
import AttachedPhotos from "../photos/AttachedPhotos";
import DeleteDraftButton from "../reports/DeleteDraftButton";
import DraftFeedback from "../reports/DraftFeedback";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import { getSpreadsheetMenuItems } from "../reports/ReportMenu";
import InspectionImport from "./InspectionImport";
import RoofImport from "./RoofImport";
import TakeoffLines from "./TakeoffLines";

function TakeoffForm({ navigation, editor }) {
  const { report: takeoff, project, updateReport } = editor;
  const { units } = usePreferences();
  const sharing = useReportSharing(takeoff, project);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const totals = calculateTakeoffTotals(takeoff.items, units);

  const exportItems = [
    ...getSpreadsheetMenuItems(sharing),
    { label: "PDF", icon: "document-text-outline", onPress: () => sharing.shareDocument("pdf") },
  ];
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="share-outline"
        label="Export"
        isLoading={sharing.isDownloading}
        onPress={() => setIsExportOpen(true)}
      />
      <Button
        label="Mark final"
        onPress={() => navigation.navigate("TakeoffReview", { reportId: takeoff.id })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <EditorNotices editor={editor} />
      <DraftFeedback report={takeoff} />
      <TakeoffTotalsCard totals={totals} />
      <TextField
        label="Name"
        placeholder="For example, Section B"
        value={takeoff.name}
        maxLength={LIMITS.maxLabelLength}
        onChangeText={(name) => updateReport(createFieldsRecipe({ name }))}
      />
      {TAKEOFF_KINDS.map((kind) => (
        <TakeoffLines key={kind} editor={editor} kind={kind} />
      ))}
      <RoofImport editor={editor} />
      <InspectionImport editor={editor} />
      <SectionTitle>Photos</SectionTitle>
      <AttachedPhotos report={takeoff} />
      <DeleteDraftButton report={takeoff} />
      <MenuSheet
        isVisible={isExportOpen}
        title={takeoff.isBeingRevised ? "Export the last final version" : "Export"}
        items={exportItems}
        onClose={() => setIsExportOpen(false)}
      />
    </Screen>
  );
}

export default function TakeoffEditorScreen({ navigation, route }) {
  const editor = useReportEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title={editor.report?.name.trim() || "Takeoff"}>
      <TakeoffForm navigation={navigation} editor={editor} />
    </EditorGate>
  );
}
