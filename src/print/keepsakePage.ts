import type { StoryEntry } from "@/domain/archiveMoments";
import type { ArchiveNote } from "@/domain/archives";
import { type ItemGroup, type Keepsake, paragraphsOf } from "@/domain/keepsake";
import type { EmbeddedFonts, Paper } from "@/domain/paper";
import { fitInside, formatTakenAt, type Photo, type Size } from "@/domain/photos";
import { countCharacters } from "@/domain/text";
import { formatDateText } from "@/domain/wording";
import { type Markup, markup } from "./markup";
import { hills, sprig } from "./ornaments";
import { pageStyle, PHOTO_GAP } from "./pageStyle";
import { inPages, safeArea } from "./photoLayout";

export type EmbeddedPhoto = Photo & { dataUri: string };

export interface EmbeddedKeepsake extends Keepsake {
  cover: EmbeddedPhoto[];
  photos: EmbeddedPhoto[];
}

// A photo's greatest share of the page's height. The rest is for the longest words that go with it.
const SHARES = { cover: 0.58, underHeading: 0.5, alone: 0.7, ofTwoRows: 0.4 };
const SHORT_TITLE = 40;

/** The whole keepsake as one page of HTML, which needs no other file. */
export function keepsakePage(
  keepsake: EmbeddedKeepsake,
  paper: Paper,
  fonts: EmbeddedFonts,
): string {
  const { title, letter, story, done, unfinished, photos, notes } = keepsake;
  const area = safeArea(paper);
  const album = inPages(photos).map((rows, index) => albumPage(rows, area, index === 0));
  const rail = story.length > 0 ? [markup`<div>${story.map(storyStop)}</div>`] : [];
  const items = [...done, ...unfinished].map(itemGroup);

  return markup`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        ${pageStyle(paper, fonts)}
      </head>
      <body>
        ${coverPage(keepsake, area)}
        ${chapter(letter.map(paragraph))}
        ${chapter(rail, { title: "Key dates and moments" })}
        ${chapter(items)}
        ${chapter(album, { title: "Photos", isWide: true })}
        ${chapter(notes.map(laterNote), { title: "Later notes" })}
      </body>
    </html>`.html;
}

function coverPage({ cover: [photo], dedication, title }: EmbeddedKeepsake, area: Size): Markup {
  const box = { width: area.width, height: area.height * SHARES.cover };
  return markup`
    <header class="cover">
      ${photo ? image(photo, box) : hills}
      <p class="overline">${dedication}</p>
      <h1 class="${countCharacters(title) > SHORT_TITLE && "long"}">${title}</h1>
    </header>`;
}

/** Starts a new page. A chapter with nothing in it is left out. */
function chapter(blocks: Markup[], { title = "", isWide = false } = {}): Markup | false {
  if (blocks.length === 0) return false;
  return markup`
    <section class="${isWide && "wide"}">
      <header>${sprig}${title && markup`<h2>${title}</h2>`}</header>
      ${blocks}
    </section>`;
}

function storyStop({ type, when, text }: StoryEntry): Markup {
  return dated(`stop ${type}`, when, text);
}

function laterNote({ date, text }: ArchiveNote): Markup {
  return dated("note", formatDateText(date), text);
}

// The date stays with the first paragraph, and any others may run on to the next page.
function dated(classes: string, when: string, text: string): Markup {
  const [first = "", ...others] = paragraphsOf(text);
  return markup`
    <div class="${classes}">
      <div class="together"><p class="small">${when}</p><p>${first}</p></div>
      ${others.map(paragraph)}
    </div>`;
}

function paragraph(text: string): Markup {
  return markup`<p class="paragraph">${text}</p>`;
}

// A heading shares a block with its first item, because iOS ignores `break-after: avoid`.
function itemGroup({ heading, items }: ItemGroup): Markup {
  const blocks = items.map(
    ({ text, trackerTitle, ending }, index) => markup`
      <div class="together item">
        ${index === 0 && markup`<h3 class="overline">${heading}</h3>`}
        ${trackerTitle !== items[index - 1]?.trackerTitle && markup`<h4>${trackerTitle}</h4>`}
        <p>${text}</p>
        <p class="small">${ending}</p>
      </div>`,
  );
  return markup`<div class="group">${blocks}</div>`;
}

function albumPage(rows: EmbeddedPhoto[][], area: Size, isUnderHeading: boolean): Markup {
  const rowsAt = (share: number): Markup[] =>
    rows.map((row) => photoRow(row, { ...area, height: area.height * share }));
  if (isUnderHeading) return markup`${rowsAt(SHARES.underHeading)}`;
  const share = rows.length === 1 ? SHARES.alone : SHARES.ofTwoRows;
  return markup`<div class="album-page">${rowsAt(share)}</div>`;
}

function photoRow(photos: EmbeddedPhoto[], box: Size): Markup {
  const width = photos.length === 1 ? box.width : (box.width - PHOTO_GAP) / 2;
  const figures = photos.map(
    (photo) => markup`
      <figure>
        ${image(photo, { ...box, width })}
        <figcaption><p>${photo.caption}</p><p class="small">${formatTakenAt(photo)}</p></figcaption>
      </figure>`,
  );
  return markup`<div class="together row"><div>${figures}</div></div>`;
}

// The size is given, so that the pages break the same whether or not the photo is decoded yet.
function image(photo: EmbeddedPhoto, box: Size): Markup {
  const { width, height } = fitInside(photo, box);
  return markup`<img alt="" style="width: ${width}pt; height: ${height}pt" src="${photo.dataUri}">`;
}
