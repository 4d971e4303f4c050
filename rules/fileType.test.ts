import { sniffMime } from "./fileType";

test.each([
  ["%PDF-1.7\n", "application/pdf"],
  ["\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"],
  ["\xff\xd8\xff\xe1\0\0Exif", "image/jpeg"],
  ["\x89PNG\r\n\x1a\n", "image/png"],
  ["\0\0\0\x18ftypheic\0\0\0\0", "image/heic"],
  ["\0\0\0\x1cftypM4A \0\0\0\0", "audio/mp4"],
  ["\0\0\0\x18ftypmp42\0\0\0\0", "audio/mp4"],
  ["PK\x03\x04", null],
  ["<html>", null],
  ["", null],
])("a file that starts %j is %s", (start, mime) => {
  expect(sniffMime(new Uint8Array(Buffer.from(start, "latin1")))).toBe(mime);
});
