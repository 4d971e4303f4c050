import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { nodeDevice } from "../../dev/node/device";
import { manualClock } from "../../dev/node/manualClock";
import { fakeNotifier } from "../../dev/standIns/notifier";
import { fakePush } from "../../dev/standIns/push";
import { createSwitches } from "../../dev/standIns/switches";
import { createServices } from "../../mobile/services";
import { listHistory } from "../../mobile/services/historyService";
import { listOutbox } from "../../mobile/services/outboxService";
import { queryRecords } from "../../mobile/services/recordService";
import { createAppStore } from "../../mobile/store";
import { saveAlignment } from "../../mobile/store/alignmentSlice";
import { choosePasscode } from "../../mobile/store/lockSlice";
import { findPin, savePin } from "../../mobile/store/pinSlice";
import { startApp } from "../../mobile/store/sessionSlice";
import { loadUnsent, selectPendingCount } from "../../mobile/store/syncSlice";
import { startSession } from "../../server/services/sessionService";
import { afterThisTest } from "./cleanUp";
import { faultyDevice } from "./faultyDevice";
import { AT_13_50, passingReading, STRAIGHT_LINE } from "./records";

export const PASSCODE = "135790";

/** The app without its screens: the real store, services, sync worker and SQLite. */
export class Phone {
  folder = mkdtempSync(path.join(tmpdir(), "tackline-phone-"));
  keychainItems = {};
  filesToPick = [];
  clock = manualClock();
  switches = createSwitches();
  notifier = fakeNotifier(this.switches);
  push = fakePush();
  languageTags = ["en-US"];
  /** `faultyDevice` lists them. */
  faults = {};

  constructor(job) {
    this.job = job;
    this.serverUrl = job.server.url;
    this.boot();
    afterThisTest(() => this.discard());
  }

  /** A new process, in which nothing has run yet. */
  boot() {
    this.device?.kill();
    this.device = faultyDevice(nodeDevice(this), this.faults);
    this.services = createServices(this.device);
    this.store = createAppStore(this.services);
  }

  discard() {
    this.device.kill();
    rmSync(this.folder, { recursive: true, force: true });
  }

  /** Kills the app and opens it again. */
  async restart() {
    this.boot();
    await this.dispatch(startApp());
  }

  async signIn(user) {
    await this.services.begin(await startSession(this.job.server, user));
    await this.dispatch(startApp());
    await this.dispatch(choosePasscode(PASSCODE, false));
    await this.sync();
  }

  get database() {
    return this.services.session().database;
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  /** Resolves to the first truthy answer of `check`, which is asked again after each event. */
  until(check) {
    return new Promise((resolve, reject) => {
      const stop = this.services.events.subscribe(ask);
      function ask() {
        Promise.resolve(check()).then((answer) => {
          if (!answer) return;
          stop();
          resolve(answer);
        }, reject);
      }
      ask();
    });
  }

  sync() {
    return this.services.session().worker.sync();
  }

  loseSignal() {
    this.switches.set({ signal: false });
  }

  async regainSignal() {
    this.switches.set({ signal: true });
    await this.sync();
  }

  saveStraightLine() {
    return this.dispatch(
      saveAlignment({ projectId: this.job.projectId, unit: "ft", vertices: STRAIGHT_LINE }),
    );
  }

  savePin(entries) {
    return this.dispatch(
      savePin({ id: randomUUID(), projectId: this.job.projectId, place: AT_13_50, ...entries }),
    );
  }

  saveReading(gauge = passingReading) {
    return this.savePin({ type: "gauge", gauge });
  }

  async editPin(id, changes) {
    const editing = await this.pin(id);
    return this.dispatch(
      savePin({
        id,
        projectId: editing.projectId,
        type: editing.type,
        place: editing,
        editing,
        ...changes,
      }),
    );
  }

  pin(id) {
    return this.dispatch(findPin(id));
  }

  /** Deleted ones too. */
  pins() {
    return queryRecords(this.database, "SELECT record FROM pins ORDER BY id");
  }

  history(id) {
    return listHistory(this.database, id);
  }

  outbox() {
    return listOutbox(this.database);
  }

  async pendingCount() {
    await this.dispatch(loadUnsent());
    return this.select(selectPendingCount);
  }
}

/** Signed in and synced once. With `socket: false` no nudge reaches it, so it pulls only when told. */
export async function signedInPhone(job, user, { signal = true, socket = true } = {}) {
  const phone = new Phone(job);
  phone.faults.blocksSockets = !socket;
  await phone.signIn(user);
  if (!signal) phone.loseSignal();
  return phone;
}
