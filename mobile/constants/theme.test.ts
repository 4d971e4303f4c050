import { palette } from "./theme";

/** By the formula of WCAG 2. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_GROUND = [
  ...["ink", "muted", "action", "pass", "fail"].flatMap((text) => [
    [text, "surface"],
    [text, "page"],
  ]),
  ...["poi", "photo", "gauge", "core", "cluster"].map((ground) => ["surface", ground]),
  ["ink", "waiting"],
];

test.each(TEXT_ON_GROUND)("%s on %s has a contrast of 7:1 or more", (text, ground) => {
  const [darker, lighter] = [luminance(palette[text]), luminance(palette[ground])].sort(
    (a, b) => a - b,
  );

  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(7);
});
