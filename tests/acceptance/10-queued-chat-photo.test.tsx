import { photoPath } from "@tackline/rules";
import { within } from "@testing-library/react-native";
import { listMessages } from "../../mobile/services/messageService";
import { find, gone, openProject, stationedJob, tap, type } from "../support/app";
import { allSent } from "../support/media";

async function sendPhotoOffline() {
  const job = await stationedJob();
  const phone = await openProject(job, job.crew, { signal: false });
  await tap("Messages", "Crew channel", "Add photo", "Take photo");
  await type({ Caption: "Joint after the re-roll" });
  await tap("Send");
  return { job, phone, status: await find("Waiting for signal") };
}

test("a message with a photo, sent offline, shows a clock", async () => {
  const { status } = await sendPhotoOffline();

  const statusRow = status.parent.parent.parent;

  expect(within(statusRow).UNSAFE_getByProps({ name: "clock-outline" })).toBeTruthy();
});

test("it reaches the foreman, photo and all, on reconnect", async () => {
  const { job, phone } = await sendPhotoOffline();
  const { foremanPhone, foreman, projectId } = job;

  phone.switches.set({ signal: true });
  await allSent(phone);
  await gone(/^(Waiting for signal|Sending)$/);
  await foremanPhone.sync();

  const messages = await listMessages(
    foremanPhone.database,
    foreman.id,
    { projectId, otherId: null },
    10,
  );
  expect(messages).toMatchObject([{ text: "Joint after the re-roll" }]);
  expect(
    await foremanPhone.services.session().media.fetch(photoPath(messages[0].photoId)),
  ).not.toBeNull();
});
