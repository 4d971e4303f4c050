import { ensurePermission } from "./permission";

const answering = (granted) => jest.fn(async () => ({ granted }));

test("a permission that is granted is not asked for again", async () => {
  const ask = answering(true);

  await ensurePermission(answering(true), ask);

  expect(ask).not.toHaveBeenCalled();
});

test("a second prompt waits until the first is answered", async () => {
  const steps = [];
  const prompt = (name) => async () => {
    steps.push(`${name} asked`);
    await new Promise(setImmediate);
    steps.push(`${name} answered`);
    return { granted: true };
  };

  await Promise.all(
    ["location", "camera"].map((name) => ensurePermission(answering(false), prompt(name))),
  );

  expect(steps).toEqual(["location asked", "location answered", "camera asked", "camera answered"]);
});
