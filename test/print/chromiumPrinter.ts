import { readFileSync } from "node:fs";
import { createNodeServices } from "../../dev/standIns/nodeServices";

const WIDE = { width: 1024, height: 768 };
const UPRIGHT = { width: 768, height: 1024 };
const SHAPES = [WIDE, UPRIGHT, UPRIGHT, WIDE, WIDE, UPRIGHT, { width: 1024, height: 320 }];
const PICTURES = ["dusk", "coast", "garden", "night", "dunes"];

const embed = (type, path) =>
  `data:${type};base64,${readFileSync(require.resolve(path), "base64")}`;
const font = (weight) =>
  embed("font/ttf", `@expo-google-fonts/golos-text/${weight}/GolosText_${weight}.ttf`);

/** A journal whose printer is this page, and whose photos are the sample's in several shapes. */
export async function createPrintingServices(page, { region, pdfPath }) {
  const services = await createNodeServices("2027-04-11T12:00");
  const paths = [];
  const { importImage } = services.photos;
  const shapeOf = (path) => SHAPES[paths.indexOf(path) % SHAPES.length];

  services.photos.importImage = async (uri, path) => {
    await importImage(uri, path);
    paths.push(path);
    return shapeOf(path);
  };

  Object.assign(services.printer, {
    region: () => region,
    embedFonts: async () => ({ regular: font("400Regular"), semibold: font("600SemiBold") }),
    embedPhoto(path) {
      const number = paths.indexOf(path);
      const file = `../../dev/sample/pictures/${PICTURES[number % PICTURES.length]}.jpg`;
      return page.evaluate(draw, { ...shapeOf(path), number, source: embed("image/jpeg", file) });
    },
    async print(html) {
      await page.setContent(html);
      return page.pdf({ path: pdfPath, preferCSSPageSize: true });
    },
  });
  return services;
}

// Each has its own number on it, or the PDF would store the repeats only once.
async function draw({ width, height, number, source }) {
  const image = Object.assign(new Image(), { src: source });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  const scale = Math.max(width / image.width, height / image.height);
  const [wide, tall] = [image.width * scale, image.height * scale];
  context.drawImage(image, (width - wide) / 2, (height - tall) / 2, wide, tall);
  context.fillText(number + 1, 20, height - 20);
  return canvas.toDataURL("image/jpeg", 0.7);
}
