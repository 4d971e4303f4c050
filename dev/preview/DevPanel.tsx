import { useSyncExternalStore, type CSSProperties, type ReactNode } from "react";
import { samplePoint } from "../sampleJob/road";
import type { Controls } from "../standIns";
import type { Conditions } from "../standIns/switches";
import { sampleAlert } from "./sampleAlert";

const TOGGLES: [keyof Conditions, string][] = [
  ["signal", "Signal"],
  ["locationAllowed", "Location allowed"],
  ["cameraAllowed", "Camera allowed"],
  ["microphoneAllowed", "Microphone allowed"],
  ["notificationsAllowed", "Notifications allowed"],
  ["biometricsMatch", "Face or finger matches"],
  ["inACall", "In a call"],
];

const FIXES: Record<string, Conditions["gps"]> = {
  "No GPS fix": null,
  "Route 6, 13+50, ±3 m": { ...samplePoint(1350, 12), accuracyMetres: 3 },
  "Route 6, 15+10, ±40 m": { ...samplePoint(1510, -6), accuracyMetres: 40 },
};

export function DevPanel({
  switches,
  notifier,
  push,
  onBeAway,
}: Controls & { onBeAway(): void }): ReactNode {
  const tray = useSyncExternalStore(notifier.subscribe, notifier.tray);
  const conditions = useSyncExternalStore(switches.subscribe, switches.get);
  const fixName = Object.keys(FIXES).find((name) => FIXES[name]?.lat === conditions.gps?.lat);
  return (
    <details style={panel}>
      <summary style={tab}>Dev</summary>
      <div style={body}>
        {TOGGLES.map(([name, label]) => (
          <label key={name}>
            {/* On a phone these change in the system's settings, and the user then comes back. */}
            <input
              type="checkbox"
              checked={conditions[name] === true}
              onChange={({ target }) =>
                switches.set({ [name]: target.checked, inForeground: true })
              }
            />
            {label}
          </label>
        ))}
        <select
          aria-label="GPS"
          value={fixName}
          onChange={({ target }) => switches.set({ gps: FIXES[target.value] })}
        >
          {Object.keys(FIXES).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button onClick={onBeAway}>Be away for 6 minutes</button>
        <button onClick={() => push.emit(sampleAlert())}>Push an alert</button>
        {tray.slice(-3).map((notification) => (
          <button key={notification.id} onClick={() => notifier.tap(notification)}>
            Notification: {notification.body}
          </button>
        ))}
      </div>
    </details>
  );
}

const panel: CSSProperties = {
  position: "fixed",
  left: 0,
  top: "22%",
  maxWidth: 260,
  maxHeight: "75%",
  overflow: "auto",
  font: "13px sans-serif",
  color: "white",
  background: "#222e",
};
const tab: CSSProperties = {
  display: "block",
  writingMode: "vertical-rl",
  padding: "8px 0",
  cursor: "pointer",
};
const body: CSSProperties = { display: "grid", gap: 8, padding: 12 };
