import WeatherCard from "../../../components/dailyReports/WeatherCard";
import DescriptorFields from "../../../components/form/DescriptorFields";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useReportEditor } from "../../../hooks/reports/useReportEditor";
import { useReportHistory } from "../../../hooks/reports/useReports";
import { createFieldsRecipe } from "../../../domain/reports/recipes";
import AttachedPhotos from "../photos/AttachedPhotos";
import DeleteDraftButton from "../reports/DeleteDraftButton";
import DraftFeedback from "../reports/DraftFeedback";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import ReportNoteCard from "../voice/ReportNoteCard";
import { CrewLines, DelayLines, MaterialLines } from "./DailyReportLines";
import DailyReportToolbar from "./DailyReportToolbar";

const WATERTIGHT_FIELDS = [
  {
    name: "isRoofWatertight",
    type: "segments",
    label: "Roof left watertight",
    options: [
      { value: true, label: "Yes", icon: "shield-checkmark-outline", tone: "success" },
      { value: false, label: "No", icon: "warning-outline", tone: "error" },
    ],
  },
];

function DailyReportForm({ navigation, editor }) {
  const { report, updateReport } = editor;
  const { id: reportId, projectId } = report;
  const { units } = usePreferences();
  const { data: projectReports = [] } = useReportHistory("daily_report", projectId);
  const otherReports = projectReports.filter(({ id }) => id !== reportId);
  const updateFields = (changes) => updateReport(createFieldsRecipe(changes));

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="camera"
        label="Take photos"
        onPress={() => navigation.navigate("Capture", { projectId, reportId })}
      />
      <Button
        label="Review"
        onPress={() => navigation.navigate("DailyReportReview", { reportId })}
      />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <EditorNotices editor={editor} />
      <DraftFeedback report={report} />
      <DailyReportToolbar editor={editor} otherReports={otherReports} />
      <CrewLines editor={editor} otherReports={otherReports} />
      <ReportNoteCard
        editor={editor}
        icon="hammer-outline"
        title="Work completed"
        placeholder="What was done, and where?"
      />
      <MaterialLines editor={editor} otherReports={otherReports} />
      <WeatherCard
        weather={report.weather}
        units={units}
        onChange={(changes) => updateFields({ weather: { ...report.weather, ...changes } })}
      />
      <DelayLines editor={editor} />
      <DescriptorFields descriptors={WATERTIGHT_FIELDS} values={report} onChange={updateFields} />
      <SectionTitle>Photos</SectionTitle>
      <AttachedPhotos report={report} />
      <DeleteDraftButton report={report} />
    </Screen>
  );
}

export default function DailyReportEditorScreen({ navigation, route }) {
  const editor = useReportEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Daily report">
      <DailyReportForm navigation={navigation} editor={editor} />
    </EditorGate>
  );
}
