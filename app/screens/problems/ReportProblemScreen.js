import { useState } from "react";

import TextField from "../../../components/form/TextField";
import ScreenshotField from "../../../components/problems/ScreenshotField";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useProblemDraft } from "../../../hooks/problems/useProblemDraft";
import { useToast } from "../../../hooks/useToast";
import { logError } from "../../../utils/errorLog";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConnectionBanner from "../ConnectionBanner";

export default function ReportProblemScreen({ navigation }) {
  const { draft, appVersion, device, updateDraft, setText, startScreenSelection, sendDraft } =
    useProblemDraft();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [textError, setTextError] = useState(null);
  useScreenHeader({ title: "Report a problem" });

  function changeText(text) {
    setTextError(null);
    setText(text).catch((error) => logError("save problem draft", error));
  }

  const sendReport = useAsyncAction(async () => {
    if (!draft.text.trim()) {
      setTextError("Describe what went wrong.");
      return;
    }
    await sendDraft();
    showToast({
      message: isOnline
        ? "Thanks. It's on its way to your admin."
        : "Saved. It will be sent when you're back online.",
    });
    navigation.goBack();
  });

  return (
    <Screen
      footer={
        <Button label="Send report" isLoading={sendReport.isRunning} onPress={sendReport.run} />
      }
    >
      {!isOnline && (
        <ConnectionBanner message="Your report will be sent when you're back online." />
      )}
      <TextField
        label="What went wrong?"
        placeholder="What were you doing, and what did you expect?"
        multiline
        maxLength={LIMITS.maxSummaryLength}
        value={draft.text}
        error={textError}
        onChangeText={changeText}
      />
      <ScreenshotField
        uri={draft.screenshotUri}
        onSelectScreen={startScreenSelection}
        onRemove={() => updateDraft({ screenshotUri: null })}
      />
      <AppText variant="small" color="textSecondary">
        {`It goes to your organisation's admins, with a list of recent app errors and your phone's details: ${device.model}, ${device.os} ${device.osVersion}, Parapet ${appVersion}.`}
      </AppText>
    </Screen>
  );
}
