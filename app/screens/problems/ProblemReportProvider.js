import { StackActions } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import ScreenshotBar from "../../../components/problems/ScreenshotBar";
import { ProblemReportContext } from "../../../context/ProblemReportContext";
import { getProblemDraftText, setProblemDraftText } from "../../../database/queries/problemReports";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useToast } from "../../../hooks/useToast";
import { LAYOUT } from "../../../styles/theme";
import { logError } from "../../../utils/errorLog";

const EMPTY_DRAFT = { text: "", screenshotUri: null, screenName: null, error: null };

function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/**
 * Holds the draft above the navigator, so that it survives Back and the choice of a screen. Its
 * text is also stored, and survives a restart.
 */
export default function ProblemReportProvider({ navigationRef, children }) {
  const { images } = useServices();
  const { database } = useSession();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isSelectingScreen, setIsSelectingScreen] = useState(false);
  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  useEffect(() => {
    getProblemDraftText(database).then(
      (text) => text && setDraft((current) => ({ ...current, text: current.text || text })),
      (error) => logError("load problem draft", error),
    );
  }, [database]);

  function setText(text) {
    updateDraft({ text });
    return setProblemDraftText(database, text);
  }

  function clearDraft() {
    setDraft(EMPTY_DRAFT);
    return setText("");
  }

  function startScreenSelection() {
    setIsSelectingScreen(true);
    navigationRef.dispatch(StackActions.popToTop());
  }

  function cancelScreenSelection() {
    setIsSelectingScreen(false);
    navigationRef.navigate("ReportProblem");
  }

  async function reportCurrentScreen(error) {
    setIsSelectingScreen(false);
    updateDraft({ screenshotUri: null, screenName: navigationRef.getCurrentRoute().name, error });
    await waitForPaint(); // Keeps ScreenshotBar out of the image.
    try {
      updateDraft({ screenshotUri: await images.captureScreen() });
    } catch (error) {
      logError("capture screen", error);
      showToast({ message: "The screenshot didn't work. You can still describe the problem." });
    }
    navigationRef.navigate("ReportProblem");
  }

  return (
    <ProblemReportContext
      value={{ draft, updateDraft, setText, clearDraft, startScreenSelection, reportCurrentScreen }}
    >
      <SafeAreaInsetsContext value={isSelectingScreen ? { ...insets, bottom: 0 } : insets}>
        <View style={LAYOUT.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {isSelectingScreen && (
        <ScreenshotBar
          onCapture={() => reportCurrentScreen(draft.error)}
          onCancel={cancelScreenSelection}
        />
      )}
    </ProblemReportContext>
  );
}
