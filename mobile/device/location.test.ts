import { watchPositionAsync } from "expo-location";
import { location } from "./location";

jest.mock("expo-location", () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

test.each([
  [4.5, 4.5],
  [null, null],
  [0, null],
  [-1, null],
])("a system's accuracy of %p is reported as %p", async (accuracy, accuracyMetres) => {
  watchPositionAsync.mockImplementation(async (_options, report) =>
    report({ coords: { latitude: 40, longitude: -96.7, accuracy }, timestamp: 7 }),
  );

  expect(await new Promise(location.watch)).toEqual({
    lat: 40,
    lon: -96.7,
    accuracyMetres,
    takenAt: 7,
  });
});
