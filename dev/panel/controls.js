import { useSyncExternalStore } from "react";
import { getSettings, subscribeToSettings, updateSettings } from "../settings";

export function useSettings() {
  return useSyncExternalStore(subscribeToSettings, getSettings);
}

export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `options` is a list of `[value, label]`. */
export function Choice({ label, options, value, onChange }) {
  return (
    <div className="row">
      {label}
      <div className="segments" role="group" aria-label={label}>
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SettingChoice({ name, ...props }) {
  const settings = useSettings();
  return (
    <Choice
      {...props}
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function SettingSwitch({ name, label }) {
  const settings = useSettings();
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={settings[name]}
        onChange={(event) => updateSettings({ [name]: event.target.checked })}
      />
    </label>
  );
}

export function SettingNumber({ name, label, min, max }) {
  function handleChange({ target }) {
    if (target.validity.valid) updateSettings({ [name]: target.valueAsNumber });
  }
  return (
    <label className="field">
      {label}
      <input
        type="number"
        step="any"
        min={min}
        max={max}
        required
        defaultValue={getSettings()[name]}
        onChange={handleChange}
      />
    </label>
  );
}
