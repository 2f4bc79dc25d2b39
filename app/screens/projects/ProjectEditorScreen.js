import { useState } from "react";

import ChipField from "../../../components/form/ChipField";
import TextField from "../../../components/form/TextField";
import { PROJECT_FIELD_PROPS } from "../../../components/projects/projectFields";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import SaveIndicator from "../../../components/ui/SaveIndicator";
import Screen from "../../../components/ui/Screen";
import { LABELS } from "../../../constants/catalog";
import { formatCoordinates } from "../../../domain/measurements/formatLocation";
import { canWriteRecords } from "../../../domain/permissions";
import { MISSING_NAME_MESSAGE } from "../../../domain/projects/projectMessages";
import { createOptions } from "../../../domain/reports/formatReport";
import { useOpenEditor } from "../../../hooks/conflicts/useOpenEditor";
import { useProject } from "../../../hooks/projects/useProject";
import { useProjectForm } from "../../../hooks/projects/useProjectForm";
import { useSession } from "../../../hooks/useSession";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConflictNotices from "../conflicts/ConflictNotices";
import MissingRecordScreen from "../MissingRecordScreen";
import SitePositionSheet from "./SitePositionSheet";

const ROOF_TYPE_OPTIONS = createOptions(LABELS.roofType);

function ProjectForm({ project, navigation }) {
  const { values, saveState, setFields, releaseField } = useProjectForm(project);
  const [isPositionOpen, setIsPositionOpen] = useState(false);
  useOpenEditor(project.id);
  useScreenHeader({
    title: "Edit details",
    right: <SaveIndicator saveState={saveState} onRetry={() => setFields({})} />,
  });

  const renderField = (key, error) => (
    <TextField
      {...PROJECT_FIELD_PROPS[key]}
      value={values[key]}
      error={error}
      onChangeText={(text) => setFields({ [key]: text })}
      onBlur={() => releaseField(key)}
    />
  );

  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <ConflictNotices projectId={project.id} reportId={project.id} />
      {renderField("name", values.name.trim() ? undefined : MISSING_NAME_MESSAGE)}
      {renderField("customerName")}
      {renderField("siteAddressLabel")}
      <Card layout="rows">
        <ListRow
          icon="location-outline"
          title="Site position"
          subtitle={project.lat === null ? "Not set" : formatCoordinates(project)}
          onPress={() => setIsPositionOpen(true)}
        />
      </Card>
      {renderField("contactName")}
      {renderField("contactPhone")}
      {renderField("accessNotes")}
      <ChipField
        label="Roof type"
        options={ROOF_TYPE_OPTIONS}
        value={project.roofType}
        onChange={(roofType) => setFields({ roofType })}
      />
      {isPositionOpen && (
        <SitePositionSheet
          project={project}
          onSave={setFields}
          onClose={() => setIsPositionOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function ProjectEditorScreen({ navigation, route }) {
  const projectQuery = useProject(route.params.projectId);
  const { user } = useSession();
  if (!projectQuery.data) return <MissingRecordScreen query={projectQuery} recordName="project" />;
  if (!canWriteRecords(user)) {
    return (
      <Screen>
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="Your role can't edit projects."
        />
      </Screen>
    );
  }
  return <ProjectForm project={projectQuery.data} navigation={navigation} />;
}
