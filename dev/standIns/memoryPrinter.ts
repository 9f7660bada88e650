import type { Paper } from "@/domain/paper";
import type { PhotoStore } from "@/services/photoStore";
import type { Printer } from "@/services/printer";

export interface MemoryPrinter extends Printer {
  jobs: { html: string; paper: Paper }[];
}

/** Prints nothing, and keeps each job. A photo's `data:` address names its path and size. */
export function createMemoryPrinter(photos: PhotoStore): MemoryPrinter {
  const jobs: MemoryPrinter["jobs"] = [];
  return {
    jobs,
    region: () => "GB",
    embedFonts: async () => ({ regular: "data:font/ttf,", semibold: "data:font/ttf," }),
    async embedPhoto(path, maxEdge) {
      if (!photos.exists(path)) throw new Error("The image could not be loaded.");
      return `data:image/jpeg,${path}@${maxEdge}`;
    },
    async print(html, paper) {
      jobs.push({ html, paper });
      return new TextEncoder().encode("%PDF-");
    },
    clearCache: async () => {},
  };
}
