import {
  directAudience,
  isForemanOrOffice,
  resultOf,
  type Actor,
  type Alert,
  type Envelope,
  type Message,
  type Pin,
} from "@tackline/rules";
import { onlyNew, type News, type ProjectNews } from "./news";

type Subject = Omit<Alert, keyof Envelope | "kind">;

/** An alert that has yet to be stamped and stored, and who it is for. */
export type AlertDraft = Subject & Pick<Alert, "kind"> & { userIds: string[] };

const EXCERPT_LENGTH = 100;
const characters = new Intl.Segmenter();

/** Cuts between whole characters, so that no emoji is split. */
function excerptOf(text: string): string {
  return text.slice(0, characters.segment(text).containing(EXCERPT_LENGTH)?.index);
}

function about(refId: string, name: string): Subject {
  const noPin = { pinType: null, compactionPct: null, station: null, stationUnit: null };
  return { refId, name, count: 1, ...noPin };
}

function aboutPin({ id, type, title, gauge, core, station, stationUnit }: Pin): Subject {
  return {
    ...about(id, String(gauge?.testNo ?? core?.coreId ?? title)),
    pinType: type,
    compactionPct: (gauge ?? core)?.compactionPct ?? null,
    station,
    stationUnit,
  };
}

function isFailedTest(pin: Pin): boolean {
  return resultOf(pin) === "fail" && !pin.gauge?.rollingCheck;
}

function hasJustFailed({ known, current }: News<Pin>): boolean {
  return isFailedTest(current) && !(known && isFailedTest(known));
}

function isMentioned(userId: string, message: Message): boolean {
  const maySee = directAudience(message)?.includes(userId) ?? true;
  return maySee && message.mentionIds.includes(userId);
}

/** The alerts that one author's push to one project calls for. */
export function draftAlerts(news: ProjectNews, author: Actor, members: Actor[]): AlertDraft[] {
  const supervisors = members.filter(isForemanOrOffice).map(({ id }) => id);
  const others = members.map(({ id }) => id).filter((id) => id !== author.id);
  const drafts: AlertDraft[] = [];

  const newPins = onlyNew(news.pins).filter((pin) => !pin.gauge?.rollingCheck);
  const lastPin = newPins.at(-1);
  if (lastPin) {
    drafts.push({ kind: "new_pin", ...aboutPin(lastPin), count: newPins.length, userIds: others });
  }
  for (const { id, name } of news.documents) {
    drafts.push({ kind: "new_document", ...about(id, name), userIds: others });
  }
  for (const message of news.messages) {
    const userIds = others.filter((id) => isMentioned(id, message));
    drafts.push({ kind: "mention", ...about(message.id, excerptOf(message.text)), userIds });
  }
  for (const { current } of news.pins.filter(hasJustFailed)) {
    drafts.push({ kind: "qc_fail", ...aboutPin(current), userIds: supervisors });
  }
  return drafts.filter(({ userIds }) => userIds.length > 0);
}
