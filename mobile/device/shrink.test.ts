import { shrink } from "./shrink";

// The address holds the picture's size, as in "4000x3000".
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      const [width, height] = uri.split("x").map(Number);
      const contextAt = (scale) => ({
        release() {},
        resize: (size) => contextAt(size.width ? size.width / width : size.height / height),
        async renderAsync() {
          const size = { width: width * scale, height: height * scale };
          return { ...size, release() {}, saveAsync: async (options) => ({ ...size, ...options }) };
        },
      });
      return contextAt(1);
    },
  },
}));

test.each([
  ["4096x3072", 2048, 1536],
  ["3072x4096", 1536, 2048],
  ["800x600", 800, 600],
])("a picture of %s becomes a JPEG of %i by %i", async (uri, width, height) => {
  expect(await shrink(uri, 2048, 0.8)).toEqual({ width, height, format: "jpeg", compress: 0.8 });
});
