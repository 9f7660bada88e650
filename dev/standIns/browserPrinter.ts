import type { Bytes } from "@/domain/bytes";
import { Refusal } from "@/domain/failures";
import { embedFonts } from "@/platform/embedFonts";
import { encodeJpeg } from "@/platform/encodeJpeg";
import type { PhotoStore } from "@/services/photoStore";
import type { Printer } from "@/services/printer";

/** Opens the page that a phone would print in a new tab, for the browser to print. */
export function createBrowserPrinter(photos: PhotoStore): Printer {
  return {
    region: () => new Intl.Locale(navigator.language).region ?? null,
    embedFonts: () => embedFonts(asDataUri),
    embedPhoto: async (path, maxEdge) =>
      asDataUri((await encodeJpeg(photos.uriOf(path), { maxEdge })).uri),
    print: openForPrinting,
    clearCache: async () => {},
  };
}

async function openForPrinting(html: string): Promise<Bytes> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  if (!tab) throw new Refusal("Allow pop-ups for the preview, so that it can open the page.");
  tab.addEventListener("load", () => tab.print());
  return new TextEncoder().encode(html);
}

async function asDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}
