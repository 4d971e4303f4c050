const { once } = require("node:events");

module.exports = async () => {
  globalThis.sharedServer.disconnect();
  await once(globalThis.sharedServer, "exit");
};
