import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import SwitchRow from "../../../components/form/SwitchRow";
import { PROJECT_FIELD_PROPS } from "../../../components/projects/projectFields";
import ProjectRows from "../../../components/projects/ProjectRows";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import { formatCoordinates } from "../../../domain/measurements/formatLocation";
import { formatTimeZone, MISSING_NAME_MESSAGE } from "../../../domain/projects/projectMessages";
import { isSiteFix } from "../../../domain/projects/projectOrder";
import { useLiveLocation } from "../../../hooks/capture/useLiveLocation";
import { useLocatedProjects } from "../../../hooks/projects/useLocatedProjects";
import { useProjectActions } from "../../../hooks/projects/useProjectActions";
import { useProjects } from "../../../hooks/projects/useProjects";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { getDeviceTimeZone } from "../../../utils/formatDate";
import DiscardChangesSheet from "../../navigation/DiscardChangesSheet";
import { useScreenHeader } from "../../navigation/useScreenHeader";

const DEFAULT_VALUES = { name: "", customerName: "", siteAddressLabel: "" };
const NAME_RULES = { validate: (name) => name.trim() !== "" || MISSING_NAME_MESSAGE };
const NO_POSITION_MESSAGES = {
  searching: "Finding your position…",
  denied: "Location is off. You can add the position later.",
};

function describePosition({ fix, gpsState }) {
  if (isSiteFix(fix)) return formatCoordinates(fix);
  return NO_POSITION_MESSAGES[gpsState] ?? "No exact position. You can add it later.";
}

export default function NewProjectScreen({ navigation }) {
  const { units } = usePreferences();
  const { createProject } = useProjectActions();
  const { control, handleSubmit, formState } = useForm({ defaultValues: DEFAULT_VALUES });
  const [isAtSite, setIsAtSite] = useState(true);
  const [timeZone] = useState(getDeviceTimeZone);
  const [openedProjectId, setOpenedProjectId] = useState(null);
  const liveLocation = useLiveLocation(true);
  const fix = isAtSite && isSiteFix(liveLocation.fix) ? liveLocation.fix : null;
  const { data: projects } = useProjects();
  const nearbyEntries = useLocatedProjects(projects, fix).filter(({ isHere }) => isHere);

  useScreenHeader({ title: "New project" });

  // Navigates after the render in which DiscardChangesSheet stops preventing it.
  useEffect(() => {
    if (openedProjectId) navigation.replace("Project", { projectId: openedProjectId });
  }, [navigation, openedProjectId]);

  const creation = useAsyncAction(async (values) => {
    const texts = Object.entries(values).map(([key, text]) => [key, text.trim()]);
    const position = fix && { lat: fix.lat, lng: fix.lng };
    const projectId = await createProject({ ...Object.fromEntries(texts), ...position, timeZone });
    setOpenedProjectId(projectId);
  });
  // The form stays visible during its closing transition.
  const isBusy = creation.isRunning || openedProjectId !== null;
  const hasUnsavedInput = formState.isDirty && !isBusy;

  return (
    <Screen
      footer={
        <Button label="Create project" isLoading={isBusy} onPress={handleSubmit(creation.run)} />
      }
    >
      {nearbyEntries.length > 0 && !isBusy && (
        <>
          <Banner
            icon="location-outline"
            title="This roof may already be in Parapet."
            message="If it's listed here, open it instead."
          />
          <ProjectRows
            entries={nearbyEntries}
            units={units}
            onSelect={({ id }) => setOpenedProjectId(id)}
          />
        </>
      )}
      <ControlledTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        {...PROJECT_FIELD_PROPS.name}
      />
      {["customerName", "siteAddressLabel"].map((name) => (
        <ControlledTextField
          key={name}
          control={control}
          name={name}
          placeholder="Optional"
          {...PROJECT_FIELD_PROPS[name]}
        />
      ))}
      <Card layout="rows">
        <SwitchRow
          icon="location-outline"
          title="I'm at the site"
          subtitle={isAtSite ? describePosition(liveLocation) : "You can add the position later."}
          value={isAtSite}
          onChange={setIsAtSite}
        />
        <ListRow icon="time-outline" title={formatTimeZone(timeZone)} subtitle="From this phone" />
      </Card>
      <DiscardChangesSheet unsavedReason={hasUnsavedInput && "The project isn't created yet."} />
    </Screen>
  );
}
