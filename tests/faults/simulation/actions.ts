import { canEdit } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import { sendMessage } from "../../../mobile/store/messageSlice";
import { keepLibraryPicture } from "../../../mobile/store/photoSlice";
import { deletePin, savePin } from "../../../mobile/store/pinSlice";
import { AT_13_50, failingReading, passingReading } from "../../support/records";

async function takePhotos(phone, hasPhoto) {
  return hasPhoto ? [await phone.dispatch(keepLibraryPicture())] : [];
}

/** An action on one of the pins that the user sees and may change, if there is any. */
function onPin(change) {
  return async ({ phone, user }, step, { saved }) => {
    const onPhone = await phone.pins();
    const pins = saved.pins
      .filter(({ baseRevision }) => baseRevision === null)
      .flatMap((first) => onPhone.filter(({ id }) => id === first.id))
      .filter((pin) => !pin.deleted && canEdit(user, pin));
    const pin = pins[step.pin % pins.length];
    if (pin) saved.pins.push(await change(phone, pin, saved.pins.length));
  };
}

/** What a step can do. Whatever the app confirms as saved is written down in `saved`. */
export const actions = {
  async create({ phone }, { fails, hasPhoto }, { job, saved }) {
    const captures = await takePhotos(phone, hasPhoto);
    const gauge = fails ? failingReading : passingReading;
    const pin = { id: randomUUID(), projectId: job.projectId, place: AT_13_50, type: "gauge" };
    saved.pins.push(await phone.dispatch(savePin({ ...pin, gauge, captures })));
    saved.photos.push(...captures);
  },

  edit: onPin((phone, { id }, number) => phone.editPin(id, { title: `Edit ${number}` })),
  move: onPin((phone, { id }, number) =>
    phone.editPin(id, { place: { lat: 40 + number / 10_000, lon: -96.7 } }),
  ),
  delete: onPin((phone, pin) => phone.dispatch(deletePin(pin))),

  async message({ phone, user }, { isDirect, hasPhoto }, { job, saved }) {
    const captures = await takePhotos(phone, hasPhoto);
    const other = user === job.foreman ? job.crew : job.foreman;
    const thread = { projectId: job.projectId, otherId: isDirect ? other.id : null };
    const text = `Message ${saved.messages.length}`;
    saved.messages.push(await phone.dispatch(sendMessage(thread, text, captures[0])));
    saved.photos.push(...captures);
  },

  sync: ({ phone }) => void phone.sync(),
  switchSignal: ({ phone }) => phone.switches.set({ signal: !phone.switches.get().signal }),
  wait: ({ phone }, { ms }) => phone.clock.advance(ms),
  deliverDelayed: ({ link }) => link.deliverDelayed(),
  setClock: ({ phone }, { skewMs }) => phone.clock.skewBy(skewMs),

  restartServer({ phone }, _step, { job }) {
    void phone.sync();
    return job.server.restart();
  },
};
