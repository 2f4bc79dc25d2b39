import DailyReportDetails from "../../../components/dailyReports/DailyReportDetails";
import ReportPhotos from "../../../components/reports/ReportPhotos";
import Screen from "../../../components/ui/Screen";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import VoiceNoteList from "../voice/VoiceNoteList";

export default function DailyReportBody({
  report,
  project,
  photosById,
  photoNumbers,
  header,
  onPressPhoto,
}) {
  const { units } = usePreferences();
  return (
    <Screen>
      {header}
      <DailyReportDetails
        report={report}
        units={units}
        voiceNotes={<VoiceNoteList report={report} />}
      />
      <ReportPhotos
        photoIds={report.photoIds}
        photosById={photosById}
        photoNumbers={photoNumbers}
        timeZone={project.timeZone}
        onPressPhoto={onPressPhoto}
      />
    </Screen>
  );
}
