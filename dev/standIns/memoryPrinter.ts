import type { PhotoStore } from "@/services/photoStore";
import type { Printer, PrintJob } from "@/services/printer";

export interface MemoryPrinter extends Printer {
  saved: PrintJob[];
}

/** Prints nothing, and keeps each job. A photo's `data:` address names its path and size. */
export function createMemoryPrinter(photos: PhotoStore): MemoryPrinter {
  const saved: PrintJob[] = [];
  return {
    saved,
    region: () => "GB",
    embedFonts: async () => ({ regular: "data:font/ttf,", semibold: "data:font/ttf," }),
    async embedPhoto(path, maxEdge) {
      if (!photos.exists(path)) throw new Error("The image could not be loaded.");
      return `data:image/jpeg,${path}@${maxEdge}`;
    },
    pickFolder: async () => ({ savePdf: async (job) => void saved.push(job) }),
    clearCache: async () => {},
  };
}
