import { startNewEpoch } from "../database/counters";
import { run } from "../run";
import { withDatabase } from "./withDatabase";

run(async () => {
  await withDatabase(startNewEpoch);
  console.log("Started a new epoch. Phones will pull afresh, and send what the backup lacks.");
});
