import type { Bytes } from "@/domain/bytes";
import type { EmbeddedFonts, Paper } from "@/domain/paper";

/** Makes PDFs from HTML. The page can load no file, so all that it shows is embedded in it. */
export interface Printer {
  /** The phone's region, such as `GB`. */
  region: () => string | null;
  embedFonts: () => Promise<EmbeddedFonts>;
  /** One of the journal's photos as a `data:` address, at most this many pixels long. */
  embedPhoto: (path: string, maxEdge: number) => Promise<string>;
  /** Returns the PDF. */
  print: (html: string, paper: Paper) => Promise<Bytes>;
  /** Deletes what an interrupted job left behind. */
  clearCache: () => Promise<void>;
}
