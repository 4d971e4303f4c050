import type { Clock, Device } from "../../mobile/types/device";
import { fakeBiometrics } from "./biometrics";
import { webCipher } from "./cipher";
import { fakeDictation } from "./dictation";
import { fakeLifecycle } from "./lifecycle";
import { fakeLocation } from "./location";
import type { FakeNotifier } from "./notifier";
import type { FakePush } from "./push";
import type { Switches } from "./switches";

/** What the dev panel or a test works a phone with. */
export interface Controls {
  switches: Switches;
  clock: Clock;
  notifier: FakeNotifier;
  push: FakePush;
}

type Common =
  | "clock"
  | "lifecycle"
  | "location"
  | "biometrics"
  | "cipher"
  | "dictation"
  | "notifier"
  | "openPush"
  | "backgroundTask"
  | "keepPhonesUpright";

/** The stand-ins that are the same in the browser and in Node. */
export function commonStandIns({
  switches,
  clock,
  notifier,
  push,
}: Controls): Pick<Device, Common> {
  return {
    clock,
    notifier,
    openPush: push.open,
    lifecycle: fakeLifecycle(switches),
    location: fakeLocation(switches, clock),
    biometrics: fakeBiometrics(switches),
    dictation: fakeDictation(switches),
    cipher: webCipher,
    // Neither has a system that would do these.
    keepPhonesUpright: async () => undefined,
    backgroundTask: { schedule: async () => undefined },
  };
}
