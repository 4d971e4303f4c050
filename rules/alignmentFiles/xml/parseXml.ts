import { XMLParser, type XMLMetaData } from "fast-xml-parser";
import { AlignmentFileError, parseOrRefuse } from "../AlignmentFileError";

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

/** The parser's ordered form: one key is the element's name, and holds its content. */
type ParsedNode = Record<string, ParsedNode[]> & {
  ":@"?: Record<string, string>;
  "#text"?: string;
  [position: symbol]: XMLMetaData;
};

const POSITION = XMLParser.getMetaDataSymbol().valueOf();

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  parseTagValue: false,
  ignorePiTags: true,
  // For character references such as &#233; in names.
  htmlEntities: true,
  captureMetaData: true,
  jPath: false,
});

function elementsOf(nodes: ParsedNode[]): XmlElement[] {
  return nodes.filter((node) => node["#text"] === undefined).map(toElement);
}

function toElement(node: ParsedNode): XmlElement {
  // The parser accepts a download that broke off, which would pass for a shorter road.
  const isClosed = node[POSITION]?.endIndex !== undefined;
  if (!isClosed) throw new AlignmentFileError({ code: "damagedFile" });

  const name = Object.keys(node).find((key) => key !== ":@") ?? "";
  const content = node[name] ?? [];
  return {
    name,
    attributes: node[":@"] ?? {},
    children: elementsOf(content),
    text: content
      .flatMap((child) => child["#text"] ?? [])
      .join(" ")
      .trim(),
  };
}

/** The root element. */
export function parseXml(text: string): XmlElement {
  const [root, stray] = parseOrRefuse(() => elementsOf(parser.parse(text)));
  if (!root || stray) throw new AlignmentFileError({ code: "damagedFile" });
  return root;
}

export function childNamed(parent: XmlElement, name: string): XmlElement | undefined {
  return parent.children.find((child) => child.name === name);
}

/** At any depth, in the file's order. */
export function allNamed(element: XmlElement, name: string): XmlElement[] {
  if (element.name === name) return [element];
  return element.children.flatMap((child) => allNamed(child, name));
}

export function wordsOf({ text }: XmlElement): string[] {
  return text.split(/\s+/).filter(Boolean);
}
