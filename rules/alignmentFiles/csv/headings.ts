export interface Columns {
  station: number;
  lat: number;
  lon: number;
}

export const NO_COLUMN = -1;

// The likeliest meaning comes first: an export may hold both Latitude and Northing.
const HEADINGS: Record<keyof Columns, RegExp[]> = {
  station: [
    /^(sta|stn|station(s|ing)?|cha[iî]nage|estaci[oó]n|progresiva|estaca|estasyon|pikieta.*|kilometra.*|пікет.*)$/,
    /^(ch|pk|km|пк|км|dist|distance|measure)$/,
  ],
  lat: [/^(lat|latitude?|latitid|szeroko.*|широта)$/, /^(y|northing|north)$/],
  lon: [/^(lon|long|lng|longitude?|lonjitid|d.ugo.*|довгота)$/, /^(x|easting|east)$/],
};

function columnHeaded(cells: string[], patterns: RegExp[]): number {
  const headings = cells.map((cell) => cell.toLowerCase().split(/[\s_.,:#()[\]/-]+/));
  const found = patterns.map((pattern) =>
    headings.findIndex((words) => words.some((word) => pattern.test(word))),
  );
  return found.find((column) => column !== NO_COLUMN) ?? NO_COLUMN;
}

/** Null unless the row is a header. */
export function columnsNamedBy({ cells }: { cells: string[] }): Columns | null {
  const lat = columnHeaded(cells, HEADINGS.lat);
  const lon = columnHeaded(cells, HEADINGS.lon);
  if (lat === NO_COLUMN || lon === NO_COLUMN || lat === lon) return null;
  return { station: columnHeaded(cells, HEADINGS.station), lat, lon };
}
