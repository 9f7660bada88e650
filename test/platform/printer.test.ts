import { Asset } from "expo-asset";
import { ImageManipulator } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { paperFor } from "@/domain/paper";
import { createPrinter } from "@/platform/printer";
import { Directory, disk, resetDisk } from "../support/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));
jest.mock("expo-asset", () => ({ Asset: {} }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg" } }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "CA" }] }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const A4 = paperFor("GB");
const files = () => [...disk].filter(([, contents]) => contents !== null).map(([uri]) => uri);
const textOf = (dataUri) => Buffer.from(dataUri.split(",")[1], "base64").toString();

function leaveInCache(folder, name, text) {
  const uri = `file:///cache/${folder}/${name}`;
  disk.set(`file:///cache/${folder}`, null).set(uri, Buffer.from(text));
  return uri;
}

/** Refuses what the native records do. It leaves its file in the cache, and guesses the pages. */
async function printLikeThePhone({ html = "", width, height, textZoom, format }) {
  if (format === "pdf") throw new Error("iOS rejects this format");
  if (![width, height, textZoom].every(Number.isInteger)) throw new Error("Android takes an Int");
  return { uri: leaveInCache("Print", "1.pdf", `%PDF ${html}`), numberOfPages: 1 };
}

let printer;
beforeEach(() => {
  jest.useFakeTimers();
  resetDisk();
  printToFileAsync.mockReset().mockImplementation(printLikeThePhone);
  printer = createPrinter(new Directory("file:///journal"));
});

test("the region is the phone's", () => {
  expect(printer.region()).toBe("CA");
});

test("printing returns the PDF", async () => {
  expect(Buffer.from(await printer.print("Dear Dad", A4)).toString()).toBe("%PDF Dear Dad");
});

test("printing gives the sheet, iOS's margins, and Android's text at its true size", async () => {
  await printer.print("Dear Dad", A4);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "Dear Dad",
    width: 595,
    height: 842,
    margins: { top: 64, right: 64, bottom: 64, left: 64 },
    textZoom: 100,
  });
});

test("printing leaves no copy in the cache", async () => {
  await printer.print("Dear Dad", A4);

  expect(files()).toEqual([]);
});

test("what an interrupted job left is swept, and nothing else", async () => {
  leaveInCache("Print", "left.pdf", "Dear Dad");
  const other = leaveInCache("Other", "kept", "");

  await printer.clearCache();

  expect(files()).toEqual([other]);
});

test("sweeping does not mind that nothing was ever printed", async () => {
  await expect(printer.clearCache()).resolves.toBeUndefined();
});

describe("a renderer that died", () => {
  let stuck;
  beforeEach(() => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    stuck = printer.print("first", A4).catch(({ message }) => message);
  });

  test("is given up after two minutes", async () => {
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await stuck).toMatch("took too long");
  });

  test("holds the next job back only until then", async () => {
    const next = printer.print("second", A4);

    await jest.advanceTimersByTimeAsync(119_000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1000);
    expect(Buffer.from(await next).toString()).toBe("%PDF second");
  });
});

test("a font is read from its local copy, since a release build has only a resource's name", async () => {
  Asset.fromModule = () => ({
    uri: "node_modules_golostext",
    localUri: null,
    async downloadAsync() {
      return Object.assign(this, { localUri: leaveInCache("Assets", "font.ttf", "Golos") });
    },
  });

  const { regular } = await printer.embedFonts();

  expect(regular).toBe("data:font/ttf;base64,R29sb3M=");
});

describe("a photo", () => {
  beforeEach(() => {
    ImageManipulator.manipulate = (source) => {
      let size = { width: 1536, height: 2048 };
      const saveAsync = async () => ({
        uri: leaveInCache("ImageManipulator", "out.jpg", `${source} at ${size.height}`),
      });
      return {
        resize(to) {
          size = to;
          return this;
        },
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        release() {},
      };
    };
  });

  test("is embedded at the size asked for", async () => {
    expect(textOf(await printer.embedPhoto("photos/a.jpg", 1024))).toBe(
      "file:///journal/photos/a.jpg at 1024",
    );
  });

  test("leaves no copy in the cache", async () => {
    await printer.embedPhoto("photos/a.jpg", 1024);

    expect(files()).toEqual([]);
  });
});
