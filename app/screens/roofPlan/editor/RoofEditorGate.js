import { useState } from "react";

import EmptyState from "../../../../components/ui/EmptyState";
import Screen from "../../../../components/ui/Screen";
import { canWriteRecords } from "../../../../domain/permissions";
import { findPlanOrigin } from "../../../../domain/roofPlan/roofPlan";
import { useOwnPosition } from "../../../../hooks/roofPlan/useOwnPosition";
import { useRoofRecords } from "../../../../hooks/roofPlan/useRoofRecords";
import { useServices } from "../../../../hooks/useServices";
import { useSession } from "../../../../hooks/useSession";
import { useScreenHeader } from "../../../navigation/useScreenHeader";
import RecordsFallback from "../../photos/RecordsFallback";

function BlockedScreen(emptyStateProps) {
  useScreenHeader({ title: "Roof" });
  return (
    <Screen>
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}

function findOrigin({ project, roof, photos }, fix) {
  const sitePosition = project.lat == null ? null : project;
  return findPlanOrigin({ roof, photos, site: project }) ?? sitePosition ?? fix;
}

/**
 * Renders `Editor` with `project`, `roof`, `photos`, the user's `location` and the plan's `origin`.
 * The origin never changes, so that an editor can hold plan points in its state.
 */
export default function RoofEditorGate({ Editor, projectId, ...editorProps }) {
  const { system } = useServices();
  const { user } = useSession();
  const { records, queries } = useRoofRecords(projectId);
  const location = useOwnPosition();
  const [origin, setOrigin] = useState(null);
  if (!records) return <RecordsFallback recordName="project" queries={queries} />;
  if (!canWriteRecords(user)) {
    return <BlockedScreen icon="lock-closed-outline" title="You can't edit this roof" />;
  }
  if (origin) return <Editor {...records} origin={origin} location={location} {...editorProps} />;

  const foundOrigin = findOrigin(records, location.fix);
  if (foundOrigin) {
    setOrigin({ lat: foundOrigin.lat, lng: foundOrigin.lng });
    return null;
  }
  const isDenied = location.gpsState === "denied";
  return (
    <BlockedScreen
      icon="navigate-outline"
      title={location.gpsState === "searching" ? "Finding your location…" : "Where is this roof?"}
      message={`This project has no position yet. ${isDenied ? "Allow location and open" : "Open"} this at the site, or add a photo that has a location.`}
      actionLabel="Open Settings"
      onAction={isDenied ? () => system.openSettings() : undefined}
    />
  );
}
