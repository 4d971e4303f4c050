import type { User } from "@tackline/rules";
import { addPhoto } from "./fieldNotes";
import { create, duringNight, NIGHTS, type Job } from "./job";
import { samplePoint } from "./road";

export async function addConversation(job: Job): Promise<void> {
  const { crew, foreman, office } = job;

  async function say(
    author: User,
    hoursIn: number,
    text: string,
    more: object = {},
  ): Promise<void> {
    await create(job, author, duringNight(NIGHTS, hoursIn), "message", {
      recipientId: null,
      photoId: null,
      mentionIds: [],
      text,
      ...more,
    });
  }

  await say(office, 0.2, "The lab picks up cores at 7. Leave them in the trailer.", {
    recipientId: foreman.id,
  });
  await say(office, 0.7, "Plant is running 20 minutes behind.");
  await say(foreman, 0.72, "Copy. Holding at 91+00.");
  await say(foreman, 5.5, `@${crew.displayName} shoot the joint again after the next pass.`, {
    mentionIds: [crew.id],
  });
  const photoId = await addPhoto(
    job,
    crew,
    duringNight(NIGHTS, 5.9),
    "joint",
    samplePoint(11300, 0),
  );
  await say(crew, 5.9, "Joint after the re-roll", { photoId });
}
