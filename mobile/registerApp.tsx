import { registerRootComponent } from "expo";
import { App } from "./App";
import { createServices } from "./services";
import { createAppStore } from "./store";
import type { Device } from "./types/device";

/** Call it as the entry file loads: the system runs the background task with no screen mounted. */
export function registerApp(device: Device): void {
  const services = createServices(device);
  const store = createAppStore(services);
  void device.backgroundTask.schedule(services.syncInBackground);
  registerRootComponent(() => <App device={device} store={store} />);
}
