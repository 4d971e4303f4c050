const { fork } = require("node:child_process");

/** Starts the server that screen tests share, in a process of its own, as a phone would find it. */
module.exports = async () => {
  const child = fork(require.resolve("./sharedServer.ts"), { execArgv: ["--import", "tsx"] });
  const addresses = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", () => reject(new Error("The tests' server did not start.")));
  });
  Object.assign(process.env, addresses);
  globalThis.sharedServer = child;
};
