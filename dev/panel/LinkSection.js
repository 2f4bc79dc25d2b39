import { useState } from "react";
import { updateSettings } from "../settings";
import { Section, useSettings } from "./controls";

export default function LinkSection({ onLaunch }) {
  const { clipboardText, serverUrl } = useSettings();
  const [typedUrl, setTypedUrl] = useState("");
  const sharedUrl = clipboardText?.match(/\S+:\/\/\S+/)?.[0];
  const url = typedUrl.trim() || sharedUrl;

  return (
    <Section title="Open a link">
      <label className="field">
        Link (the last one shared, if left empty)
        <input
          value={typedUrl}
          placeholder={sharedUrl ?? `${serverUrl}/r/…`}
          onChange={(event) => setTypedUrl(event.target.value)}
        />
      </label>
      <div className="pair">
        <button
          className="action"
          disabled={!url}
          onClick={() => updateSettings({ openedLink: { id: crypto.randomUUID(), url } })}
        >
          Open link
        </button>
        {onLaunch && (
          <button className="action" disabled={!url} onClick={() => onLaunch({ url })}>
            Cold start with link
          </button>
        )}
      </div>
    </Section>
  );
}
