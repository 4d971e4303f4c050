import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { AlignmentFileError } from "./AlignmentFileError";
import type { FileAlignment, FileContents } from "./contents";
import { readCsv } from "./csv/readCsv";
import { readGeoJson } from "./drawings/readGeoJson";
import { readKml } from "./drawings/readKml";
import { isZip, kmlFilesIn } from "./drawings/unzipKmz";
import { readLandXml } from "./landXml/readLandXml";
import type { AlignmentFile } from "./readAlignmentFile";
import { checkAlignmentFileSize } from "./sizes";

const ROOT_ELEMENT = /<(?:\w+:)?(LandXML|kml|Placemark)[\s/>]/;

function textOf(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, "utf-8");
}

/** Mail and chat apps rename files, so the content tells the format. */
function readByFormat(bytes: Uint8Array): FileContents {
  if (isZip(bytes)) return readKml(kmlFilesIn(bytes).map(textOf));

  const text = textOf(bytes);
  const firstCharacter = text.charAt(text.search(/\S/));
  if (firstCharacter === "") throw new AlignmentFileError({ code: "emptyFile" });
  if (firstCharacter === "{") return readGeoJson(text);
  if (firstCharacter !== "<") return readCsv(text);

  const [, root] = ROOT_ELEMENT.exec(text) ?? [];
  if (!root) throw new AlignmentFileError({ code: "unknownFormat" });
  return root === "LandXML" ? readLandXml(text) : readKml([text]);
}

/** A line with no name takes the file's, and a repeated name gets a number. */
function withDistinctNames(alignments: FileAlignment[], fileName: string): FileAlignment[] {
  const uses = new Map<string, number>();
  return alignments.map((alignment) => {
    const name = alignment.name || fileName;
    const use = (uses.get(name) ?? 0) + 1;
    uses.set(name, use);
    return { ...alignment, name: use === 1 ? name : `${name} (${use})` };
  });
}

export function readContents({ name, bytes }: AlignmentFile): FileContents {
  checkAlignmentFileSize(bytes.length);
  const { alignments, statedSystem } = readByFormat(bytes);
  return { alignments: withDistinctNames(alignments, name), statedSystem };
}
