import { StackActions } from "@react-navigation/native";
import { useState } from "react";

import ScreenshotBar from "../../../components/problems/ScreenshotBar";
import { ProblemReportContext } from "../../../context/ProblemReportContext";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { logError } from "../../../utils/errorLog";

const EMPTY_DRAFT = { text: "", screenshotUri: null, screenName: null, error: null };

function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Holds the draft above the navigator, so that it survives Back and the choice of a screen. */
export default function ProblemReportProvider({ navigationRef, children }) {
  const { images } = useServices();
  const showToast = useToast();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isSelectingScreen, setIsSelectingScreen] = useState(false);
  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));
  const clearDraft = () => setDraft(EMPTY_DRAFT);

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
      value={{ draft, updateDraft, clearDraft, startScreenSelection, reportCurrentScreen }}
    >
      {children}
      {isSelectingScreen && (
        <ScreenshotBar
          onCapture={() => reportCurrentScreen(draft.error)}
          onCancel={cancelScreenSelection}
        />
      )}
    </ProblemReportContext>
  );
}
