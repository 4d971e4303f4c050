/** In points, 72 to the inch. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

/** Makes a file on the phone and hands it to the share sheet. */
export interface Printer {
  sharePdf(fileName: string, html: string, paper: Paper): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
}
