import notifee from "@notifee/react-native";
import { notifier } from "./notifier";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  default: {},
  AndroidImportance: { LOW: 2, DEFAULT: 3, HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
}));

async function show(content, authorizationStatus = 1) {
  const seen = {};
  Object.assign(notifee, {
    getNotificationSettings: async () => ({ authorizationStatus }),
    createChannel: async (channel) => (seen.channel = channel),
    displayNotification: async (notification) => (seen.notification = notification),
    isChannelBlocked: async () => false,
    getInitialNotification: async () => seen,
    onForegroundEvent() {},
    onBackgroundEvent() {},
  });
  const wasShown = await notifier.show({
    id: "1",
    title: "Route 6",
    body: "",
    channel: "urgent",
    link: { type: "feed" },
    ...content,
  });
  return { ...seen, wasShown };
}

test.each([
  ["urgent", "default"],
  ["quiet", undefined],
])("the %s channel's sound is %p", async (channel, sound) => {
  expect((await show({ channel })).channel.sound).toBe(sound);
});

test("what a user typed is not read as markup", async () => {
  expect((await show({ body: "<b>hot</b> & soft" })).notification.body).toBe(
    "&lt;b>hot&lt;/b> &amp; soft",
  );
});

test("with notifications switched off, it says that nothing was shown", async () => {
  expect((await show({}, 0)).wasShown).toBe(false);
});

test("the tap that started the app gives its link", async () => {
  await show({});

  expect(await new Promise(notifier.onOpen)).toEqual({ type: "feed" });
});
