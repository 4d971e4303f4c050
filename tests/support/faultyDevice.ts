import axios from "axios";

/**
 * Passes a device's requests and SQL statements through `faults`, and lets the app be killed:
 * from then on it reaches neither storage nor network, and its open transaction is rolled back.
 */
export function faultyDevice(device, faults) {
  const openThings = [];
  let isDead = false;

  function whileAlive(action) {
    return async (...args) => {
      if (isDead) throw new Error("The app was killed");
      return action(...args);
    };
  }

  function watched(action) {
    return async (statement, values) => {
      if (!isDead) faults.beforeStatement?.(statement);
      return whileAlive(action)(statement, values);
    };
  }

  async function open(name, key) {
    const connection = await device.databases.open(name, key);
    openThings.push(connection);
    return {
      ...connection,
      exec: watched(connection.exec),
      run: watched(connection.run),
      all: watched(connection.all),
    };
  }

  function httpAdapter(request) {
    const forward = (changes) =>
      axios.getAdapter(device.network.httpAdapter)({ ...request, ...changes });
    return faults.onRequest ? faults.onRequest(request, forward) : forward();
  }

  function openSocket(url, listeners) {
    if (isDead || faults.blocksSockets) return { send() {}, close() {} };
    const socket = device.network.openSocket(url, listeners);
    openThings.push(socket);
    return socket;
  }

  return {
    ...device,
    databases: { ...device.databases, open: whileAlive(open) },
    keychain: {
      ...device.keychain,
      set: whileAlive(device.keychain.set),
      remove: whileAlive(device.keychain.remove),
    },
    network: { ...device.network, httpAdapter: whileAlive(httpAdapter), openSocket },
    clock: {
      ...device.clock,
      after: (delayMs, action) => device.clock.after(delayMs, () => isDead || action()),
    },
    kill() {
      isDead = true;
      openThings.splice(0).forEach((thing) => thing.close());
    },
  };
}
