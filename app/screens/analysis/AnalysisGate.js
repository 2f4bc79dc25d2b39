import { useAnalysisJobs } from "../../../hooks/analysis/useAnalysisJobs";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import RecordsFallback from "../photos/RecordsFallback";
import EditorGate from "../reports/EditorGate";

function RecordLoader({ editor, content: Content, ...contentProps }) {
  const jobsQuery = useAnalysisJobs(editor.report.id);
  const photosQuery = usePhotos(getReportPhotoIds(editor.report));
  if (!jobsQuery.data || !photosQuery.data) {
    return <RecordsFallback recordName="report" queries={[jobsQuery, photosQuery]} />;
  }
  return (
    <Content
      editor={editor}
      jobs={jobsQuery.data}
      photosById={photosQuery.data}
      {...contentProps}
    />
  );
}

/**
 * Renders the component `content` with the screen's props plus `editor`, `jobs` and `photosById`,
 * once those are loaded and only while the user may edit the route's inspection.
 */
export default function AnalysisGate(props) {
  const editor = useInspectionEditor(props.route.params.reportId);
  const { report, project, readOnlyReason } = editor;
  const isEditable = report && project && !report.deletedAt && !readOnlyReason;
  return isEditable ? (
    <RecordLoader editor={editor} {...props} />
  ) : (
    <EditorGate editor={editor} title="AI analysis" />
  );
}
