import { readFileSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { chooseCover } from "@/actions/photos/chooseCover";
import { givenArchive } from "../support/archives";
import { EVERY_PART, givenKeepsake, printArchive } from "../support/keepsakes";
import { givenCaptionedPhotos, givenPhotos } from "../support/photos";
import { createPrintingServices } from "./chromiumPrinter";

const SCRIPT = "<script>document.title='ran'</script>";
const ARABIC = "اشتقت إليك يا أبي، وما زلت أسمع صوتك كل صباح.";
const CHINESE = "爸爸，我很想你。院子里的花又开了。";

const PARAGRAPHS = [
  "The shed door sticks again. I tried your trick with the candle wax, and stood there for a while afterwards with nobody to tell that it worked. Mum says you never once did it in the right order either.",
  "I keep finding your handwriting: on the fuse box, on seed packets, on the back of a tide table from 1998. You labelled everything, as though you knew that one day somebody would have to manage without asking.",
  ARABIC,
  CHINESE,
  `You would have asked what ${SCRIPT} means, & not waited for the answer.`,
];
const LETTER = `Dear Dad,\n\n${`${PARAGRAPHS.join("\n\n")}\n\n`.repeat(20)}`.slice(0, 9999) + ".";
const LONGEST_CAPTION = PARAGRAPHS.join(" ").slice(0, 280);
const CAPTIONS = ["The coast road", "Whitby", "", ARABIC, CHINESE, SCRIPT, "", LONGEST_CAPTION];

// Chromium leaves a PDF's structure uncompressed, so these need no PDF reader.
const countOf = (pattern, pdf) => pdf.match(pattern)?.length ?? 0;
const countPages = (pdf) => countOf(/\/Type \/Page\b/g, pdf);
const sheetOf = (pdf) => /\/MediaBox \[0 0 (\S+) (\S+)\]/.exec(pdf).slice(1).map(Math.round);

async function print(page, { region, name, choice = EVERY_PART }, givenAnArchive) {
  const pdfPath = `${test.info().project.outputDir}/${name}.pdf`;
  const services = await createPrintingServices(page, { region, pdfPath });
  await printArchive(services, await givenAnArchive(services), choice);
  return readFileSync(pdfPath, "latin1");
}

async function givenFullKeepsake(services) {
  const archive = await givenKeepsake(services, { letter: LETTER });
  const captions = Array.from({ length: 100 }, (_, index) => CAPTIONS[index % CAPTIONS.length]);
  await givenCaptionedPhotos(services, archive, captions, "archive");
  return archive;
}

/** The page on which each matching element is printed, which a PDF records for a link's target. */
async function pagesOf(page, selector) {
  const count = await page.locator(selector).evaluateAll((elements) => {
    for (const earlier of document.querySelectorAll("[id]")) earlier.removeAttribute("id");
    for (const [index, element] of elements.entries()) {
      element.id = `target${index}`;
      const link = `<a href="#${element.id}" style="position: absolute; top: 0">.</a>`;
      document.body.insertAdjacentHTML("afterbegin", link);
    }
    return elements.length;
  });
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  return Array.from({ length: count }, (_, index) => pdf.match(`/target${index} \\[(\\d+)`)[1]);
}

test("a title alone makes one page", async ({ page }) => {
  const pdf = await print(page, { region: "GB", name: "title-alone" }, (services) =>
    givenArchive(services, { title: "The garden years", personName: "", reason: "other" }),
  );

  expect(countPages(pdf)).toBe(1);
  await expect(page.locator("body")).toHaveText("A farewell The garden years");
});

test("the longest title and name share one page with an upright cover", async ({ page }) => {
  const options = { region: "US", name: "longest-title", choice: { photos: false } };
  const pdf = await print(page, options, async (services) => {
    const words = { title: "W".repeat(80), personName: "W".repeat(60) };
    const archive = await givenArchive(services, words);
    const [, upright] = await givenPhotos(services, archive, 2, "archive");
    await chooseCover(services, upright);
    return archive;
  });

  expect(countPages(pdf)).toBe(1);
});

for (const { region, sheet } of [
  { region: "GB", sheet: [595, 842] },
  { region: "US", sheet: [612, 792] },
]) {
  test.describe(`the longest letter and 100 photos, in ${region}`, () => {
    let page, pdf;
    test.beforeAll(async ({ browser }) => {
      page = await browser.newPage();
      pdf = await print(page, { region, name: `full-${region}` }, givenFullKeepsake);
    });

    test("are on that region's paper", () => {
      expect(sheetOf(pdf)).toEqual(sheet);
    });

    test("are set in the app's typeface", () => {
      expect(pdf.match(/(?<=\/FontName \/\w+\+)Golos\S+/g).sort()).toEqual([
        "GolosText-Regular",
        "GolosText-SemiBold",
      ]);
    });

    test("hold every photo", () => {
      expect(countOf(/\/Subtype \/Image/g, pdf)).toBe(100);
    });

    test("hold the letter whole, as text", async () => {
      const paragraphs = await page.locator(".paragraph").allTextContents();

      expect(paragraphs.join("\n\n")).toBe(LETTER);
    });

    test("run no script", async () => {
      await expect(page).toHaveTitle("The long way home");
    });

    test("fit each page of photos on one sheet", async () => {
      const sheets = new Set(await pagesOf(page, ".album-page img"));

      expect(sheets.size).toBe(await page.locator(".album-page").count());
    });

    test("keep each photo on the page of its caption's last line", async () => {
      const pages = await pagesOf(page, "figure img, figcaption :last-child");
      const ofPhotos = pages.filter((_, index) => index % 2 === 0);
      const ofLastLines = pages.filter((_, index) => index % 2 === 1);

      expect(ofPhotos).toHaveLength(100);
      expect(ofLastLines).toEqual(ofPhotos);
    });
  });
}
