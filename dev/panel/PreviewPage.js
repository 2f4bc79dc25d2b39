import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { useRef, useState } from "react";
import { updateSettings } from "../settings";
import { Choice, Section, SettingSwitch, useSettings } from "./controls";
import LinkSection from "./LinkSection";
import LoginSection from "./LoginSection";
import "./panel.css";
import SensorSections from "./SensorSections";

const COLOR_SCHEME_OPTIONS = [
  ["light dark", "System"],
  ["light", "Light"],
  ["dark", "Dark"],
];

/** The controls of the simulated phone. With `hasPhone`, the app runs in a frame beside them. */
export default function PreviewPage({ hasPhone }) {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const { serverUrl } = useSettings();
  const [colorScheme, setColorScheme] = useState("light dark");
  const frameRef = useRef(null);

  function launchApp(launchOptions) {
    updateSettings({ launchOptions, isInBackground: false });
    frameRef.current.contentWindow.location.reload();
  }

  return (
    <main className="preview">
      {hasPhone && (
        <iframe
          ref={frameRef}
          title="Parapet app"
          src="/?view=app"
          allow="camera; microphone; clipboard-write"
          style={{ colorScheme }}
        />
      )}
      <div className="panel">
        <header>
          <img src="/favicon.svg" alt="" />
          <h1>Parapet preview</h1>
          <a href={`${serverUrl}/dev/mailbox`} target="_blank" rel="noreferrer">
            Mailbox
          </a>
          <a href={`${serverUrl}/console`} target="_blank" rel="noreferrer">
            Admin console
          </a>
        </header>
        <div>
          {hasPhone && <LoginSection onLaunch={launchApp} />}
          <Section title="Phone">
            <SettingSwitch name="isOffline" label="Offline" />
            <SettingSwitch name="isInBackground" label="App in the background" />
            <SettingSwitch name="isWebcamEnabled" label="Use the webcam, if there is one" />
            {hasPhone && (
              <>
                <Choice
                  label="Theme"
                  options={COLOR_SCHEME_OPTIONS}
                  value={colorScheme}
                  onChange={setColorScheme}
                />
                <button className="action" onClick={() => launchApp({})}>
                  Restart the app
                </button>
              </>
            )}
          </Section>
          <LinkSection onLaunch={hasPhone ? launchApp : null} />
        </div>
        <div>
          <SensorSections />
        </div>
      </div>
    </main>
  );
}
