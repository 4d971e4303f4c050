import { useEffect, useReducer } from "react";
import { syncedLabel } from "../services/labels/dateLabels";
import { selectSyncedAt } from "../store/syncSlice";
import { useDevice } from "./useDevice";
import { useAppSelector } from "./useStore";

const MINUTE_MS = 60_000;

/** "Synced 42 min ago", kept current. */
export function useSyncedLabel(): string {
  const { clock } = useDevice();
  const syncedAt = useAppSelector(selectSyncedAt);
  const [minutes, countMinute] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.after(MINUTE_MS, countMinute), [clock, minutes]);
  return syncedLabel(syncedAt, clock.now());
}
