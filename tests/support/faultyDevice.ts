import axios from "axios";
import { withTransfers } from "../../dev/standIns/transfers";

/**
 * Passes a device's requests, frames, SQL statements and writes through `faults`, and lets the app
 * be killed: from then on it reaches nothing, and its open transaction is rolled back.
 *
 * Each of the faults is optional:
 * - `onRequest(request, forward)` answers in the network's place.
 * - `beforeStatement(sql)` runs before each SQL statement.
 * - `beforeWrite()` runs before each change to a file or the keychain.
 * - `beforeNotification()` runs before each notification.
 * - `losesFrame(frame)` picks the socket frames that never arrive, in either direction.
 * - `blocksSockets` keeps any socket from opening.
 */
export function faultyDevice(device, faults) {
  const openThings = [];
  let isDead = false;

  function whileAlive(action, hook) {
    return async (...args) => {
      if (!isDead) faults[hook]?.(...args);
      if (isDead) throw new Error("The app was killed");
      return action(...args);
    };
  }

  function watching(part, methods, hook) {
    const watched = methods.map((method) => [method, whileAlive(part[method], hook)]);
    return { ...part, ...Object.fromEntries(watched) };
  }

  async function open(name, key) {
    const connection = await device.databases.open(name, key);
    openThings.push(connection);
    return watching(connection, ["exec", "run", "all"], "beforeStatement");
  }

  function httpAdapter(request) {
    const forward = (changes) =>
      axios.getAdapter(device.network.httpAdapter)({ ...request, ...changes });
    return faults.onRequest ? faults.onRequest(request, forward) : forward();
  }

  function unlessLost(deliver) {
    return (text) => faults.losesFrame?.(JSON.parse(text)) || deliver(text);
  }

  function openSocket(url, listeners) {
    if (isDead || faults.blocksSockets) return { send() {}, close() {} };
    const onText = unlessLost(listeners.onText);
    const socket = device.network.openSocket(url, { ...listeners, onText });
    openThings.push(socket);
    return { ...socket, send: unlessLost(socket.send) };
  }

  const network = { ...device.network, httpAdapter: whileAlive(httpAdapter), openSocket };
  const files = withTransfers(device.files, network);
  return {
    ...device,
    network,
    databases: { ...device.databases, open: whileAlive(open) },
    keychain: watching(device.keychain, ["set", "remove"], "beforeWrite"),
    files: watching(files, ["write", "adopt", "move", "remove", "download"], "beforeWrite"),
    notifier: watching(device.notifier, ["show"], "beforeNotification"),
    clock: {
      ...device.clock,
      after: (delayMs, action) => device.clock.after(delayMs, () => isDead || action()),
    },
    isDead: () => isDead,
    kill() {
      isDead = true;
      openThings.splice(0).forEach((thing) => thing.close());
    },
  };
}
