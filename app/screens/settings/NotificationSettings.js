import SwitchRow from "../../../components/form/SwitchRow";
import Card from "../../../components/ui/Card";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { usePushPermission } from "../../../hooks/inbox/usePushPermission";
import PushPermissionBanner from "../inbox/PushPermissionBanner";
import { useSaveSetting } from "./useSaveSetting";

export default function NotificationSettings({ canWrite }) {
  const { notifyPrefs, setNotifyPref } = usePreferences();
  const { permission, requestPermission } = usePushPermission();

  const saveNotifyPref = useSaveSetting(async (name, isEnabled) => {
    await setNotifyPref(name, isEnabled);
    if (isEnabled && permission?.status === "undetermined") await requestPermission();
  });

  function getSwitchProps(name) {
    return { value: notifyPrefs[name], onChange: (isEnabled) => saveNotifyPref(name, isEnabled) };
  }

  return (
    <>
      <Card layout="rows">
        <SwitchRow title="A report is submitted" {...getSwitchProps("reportSubmitted")} />
        <SwitchRow title="Someone comments" {...getSwitchProps("reportCommented")} />
        {canWrite && <SwitchRow title="AI analysis is done" {...getSwitchProps("analysisDone")} />}
      </Card>
      <PushPermissionBanner />
    </>
  );
}
