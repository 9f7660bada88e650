import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { createQueue } from "@/db/queue";
import type { Bytes } from "@/domain/bytes";
import { Refusal } from "@/domain/failures";
import type { Paper } from "@/domain/paper";
import type { Printer } from "@/services/printer";
import { deleteIfPresent } from "./deleteIfPresent";
import { embedFonts } from "./embedFonts";
import { encodeJpeg } from "./encodeJpeg";

const PHOTO_QUALITY = 0.7;
const TIME_LIMIT_MS = 120_000;

export function createPrinter(journalFolder: Directory): Printer {
  // Each job holds a web view with every photo in it.
  const inTurn = createQueue();
  return {
    region: () => getLocales()[0].regionCode,
    embedFonts: () => embedFonts((uri) => asDataUri(new File(uri), "font/ttf")),

    async embedPhoto(path, maxEdge) {
      const source = new File(journalFolder, path);
      const { uri } = await encodeJpeg(source.uri, { maxEdge, quality: PHOTO_QUALITY });
      return readOnce(uri, (file) => asDataUri(file, "image/jpeg"));
    },

    print: (html, paper) => inTurn(() => print(html, paper)),
    clearCache: async () => deleteIfPresent(new Directory(Paths.cache, "Print")),
  };
}

async function print(html: string, { width, height, margin }: Paper): Promise<Bytes> {
  const options = {
    html,
    width,
    height,
    // For iOS. Android takes its margins from the page's own style.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the type by the phone's text size.
    textZoom: 100,
  };
  const { uri } = await withinTimeLimit(printToFileAsync(options));
  return readOnce(uri, (file) => file.bytes());
}

// expo-print never answers if the system ends its renderer.
function withinTimeLimit<Result>(printing: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal("The PDF took too long to make. Try again, or without the photos.")),
      TIME_LIMIT_MS,
    );
    void printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Reads a temporary file, and deletes it. */
async function readOnce<Result>(
  uri: string,
  read: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File(uri);
  try {
    return await read(file);
  } finally {
    deleteIfPresent(file);
  }
}

async function asDataUri(file: File, type: string): Promise<string> {
  return `data:${type};base64,${await file.base64()}`;
}
