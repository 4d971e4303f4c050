import { createRoot } from "react-dom/client";
import { clock } from "../../mobile/device/clock";
import { registerApp } from "../../mobile/registerApp";
import { fakeNotifier } from "../standIns/notifier";
import { fakePush } from "../standIns/push";
import { createSwitches } from "../standIns/switches";
import { previewDevice } from "./device";
import { DevPanel } from "./DevPanel";

const AWAY_MS = 6 * 60_000;

function start(): void {
  const switches = createSwitches({
    ...JSON.parse(localStorage.getItem("conditions") ?? "{}"),
    inForeground: true,
  });
  switches.subscribe(() => localStorage.setItem("conditions", JSON.stringify(switches.get())));
  let behindMs = 0;
  const controls = {
    switches,
    clock: { ...clock, now: () => Date.now() - behindMs },
    notifier: fakeNotifier(switches),
    push: fakePush(),
  };

  /** Leaves the app six minutes ago, and comes back now. */
  function handleBeAway(): void {
    behindMs = AWAY_MS;
    switches.set({ inForeground: false });
    behindMs = 0;
    switches.set({ inForeground: true });
  }

  registerApp(previewDevice(controls));
  overlay.render(<DevPanel {...controls} onBeAway={handleBeAway} />);
}

const overlay = createRoot(document.body.appendChild(document.createElement("div")));
overlay.render(
  <p style={{ position: "fixed", top: 0, margin: 24, font: "20px sans-serif" }}>
    Tackline is open in another tab of this browser profile. Close that tab, or use another profile
    as a second phone.
  </p>,
);

// A browser lets only one tab of a profile open the database. The lock is held until the tab closes.
void navigator.locks.request("tackline", () => new Promise(start));
