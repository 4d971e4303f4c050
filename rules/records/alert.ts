import * as z from "zod";
import { stationUnits } from "../units";
import { envelope } from "./envelope";
import { distance, id } from "./fields";
import type { Kind } from "./kinds";
import { pinTypes } from "./pin";

// It carries enough to be worded on its own, because it can arrive before its subject does.
const alertRecord = envelope.extend({
  kind: z.enum(["qc_fail", "new_document", "mention", "new_pin"]),
  /** The pin, document or message. */
  refId: id,
  /** A test number, a core's ID, a pin's title, a document's name, or the start of a message. */
  name: z.string(),
  pinType: z.enum(pinTypes).nullable(),
  compactionPct: z.number().nullable(),
  station: distance.nullable(),
  stationUnit: z.enum(stationUnits).nullable(),
  /** New pins that arrive together make one alert, which describes the last of them. */
  count: z.int(),
});

/** Its author is the person who caused it. */
export type Alert = z.infer<typeof alertRecord>;

/** Only the server raises alerts, and it keeps to itself who each is for. */
export const alertKind: Kind<Alert> = {
  schema: alertRecord,
  canCreate: () => false,
  canChange: () => false,
};
