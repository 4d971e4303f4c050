import { gathered } from "./gather";

const pool = {};

test("questions asked together share a round, and each gets its own answer", async () => {
  const ask = gathered(async (_pool, names) => names.map((name) => `${name} of ${names.length}`));

  expect(await Promise.all([ask(pool, "a"), ask(pool, "b")])).toEqual(["a of 2", "b of 2"]);
});

test("a question asked during a round waits for the next", async () => {
  let late;
  let round = 0;
  const ask = gathered(async () => {
    late ??= ask(pool, "late");
    return [++round];
  });

  expect([await ask(pool, "early"), await late]).toEqual([1, 2]);
});

test("two databases never share a round", async () => {
  const ask = gathered(async ({ name }, questions) => questions.map(() => name));

  expect(await Promise.all([ask({ name: "a" }), ask({ name: "b" })])).toEqual(["a", "b"]);
});
