import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { App } from "../../mobile/App";
import { createServices } from "../../mobile/services";
import { createAppStore } from "../../mobile/store";
import { createSwitches } from "../standIns/switches";
import { previewDevice } from "./device";
import { DevPanel } from "./DevPanel";
import { OnlyTab } from "./OnlyTab";

const switches = createSwitches({
  ...JSON.parse(localStorage.getItem("conditions") ?? "{}"),
  inForeground: true,
});
switches.subscribe(() => localStorage.setItem("conditions", JSON.stringify(switches.get())));

const device = previewDevice(switches);
const store = createAppStore(createServices(device));

function Preview(): ReactNode {
  return (
    <OnlyTab>
      <App device={device} store={store} />
      <DevPanel switches={switches} />
    </OnlyTab>
  );
}

registerRootComponent(Preview);
