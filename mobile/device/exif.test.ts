import { readExif } from "./exif";

test("the time is read with the camera's own offset", () => {
  const { takenAt } = readExif({
    DateTimeOriginal: "2027:06:09 21:41:00",
    OffsetTimeOriginal: "-05:00",
  });

  expect(new Date(takenAt).toISOString()).toBe("2027-06-10T02:41:00.000Z");
});

test.each([
  ["iOS", 96.7],
  ["Android", -96.7],
])("a western longitude as %s gives it is negative", (_, GPSLongitude) => {
  expect(
    readExif({ GPSLatitude: 40, GPSLatitudeRef: "N", GPSLongitude, GPSLongitudeRef: "W" }).place,
  ).toEqual({ lat: 40, lon: -96.7 });
});

test("a picture with its position withheld and no time states neither", () => {
  expect(readExif({ GPSLatitude: 0, GPSLongitude: 0 })).toEqual({ takenAt: null, place: null });
});
