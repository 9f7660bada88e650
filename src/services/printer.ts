import type { EmbeddedFonts, Paper } from "@/domain/paper";

/** Makes PDFs from HTML. The page can load no file, so all that it shows is embedded in it. */
export interface Printer {
  /** The phone's region, such as `GB`. */
  region: () => string | null;
  embedFonts: () => Promise<EmbeddedFonts>;
  /** One of the journal's photos as a `data:` address, at most this many pixels long. */
  embedPhoto: (path: string, maxEdge: number) => Promise<string>;
  /** Null if the user cancels. */
  pickFolder: () => Promise<PdfFolder | null>;
  /** Deletes what an interrupted job left behind. */
  clearCache: () => Promise<void>;
}

export interface PdfFolder {
  savePdf: (job: PrintJob) => Promise<void>;
}

export interface PrintJob {
  fileName: string;
  html: string;
  paper: Paper;
}
