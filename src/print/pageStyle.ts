import type { EmbeddedFonts, Paper } from "@/domain/paper";
import { lightColors as colors } from "@/theme/colors";
import { type Markup, markup } from "./markup";
import { safeArea } from "./photoLayout";

// The phone's own fonts set other scripts, and everything if the renderer does not wait for ours.
const FAMILY = "Golos, system-ui, sans-serif";

/** Between two photos in a row, in points. */
export const PHOTO_GAP = 16;

export function pageStyle(paper: Paper, fonts: EmbeddedFonts): Markup {
  return markup`<style>
    @font-face { font-family: Golos; font-display: swap; src: url("${fonts.regular}"); }
    @font-face {
      font-family: Golos; font-weight: 600; font-display: swap; src: url("${fonts.semibold}");
    }
    @page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
    @page { @bottom-center { content: counter(page); font: 9pt ${FAMILY}; color: ${colors.caption}; } }
    @page :first { @bottom-center { content: none; } }

    * { box-sizing: border-box; margin: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
    body { font: 12pt/19.5pt ${FAMILY}; color: ${colors.text}; overflow-wrap: break-word; }
    h1, h4, p { white-space: pre-wrap; unicode-bidi: plaintext; orphans: 2; widows: 2; }
    .together { break-inside: avoid; }
    .small { font-size: 9.5pt; line-height: 14pt; color: ${colors.caption}; }
    .overline {
      font-size: 9.5pt; line-height: 15pt; font-weight: 600; letter-spacing: 0.13em;
      text-transform: uppercase; color: ${colors.farewell};
    }

    .cover {
      display: flex; flex-direction: column; justify-content: center; text-align: center;
      min-height: ${safeArea(paper).height}pt;
    }
    .cover .overline { margin: 38pt 0 10pt; font-size: 10.5pt; }
    h1 {
      font-size: 30pt; line-height: 36pt; font-weight: 600; letter-spacing: -0.02em;
      text-wrap: balance;
    }
    h1.long { font-size: 22pt; line-height: 29pt; }
    .hills { width: 220pt; height: 220pt; margin: 0 auto; }

    section { break-before: page; max-width: 384pt; margin: 0 auto; }
    section.wide { max-width: ${safeArea(paper).width}pt; }
    section > header { padding: 44pt 0 34pt; text-align: center; }
    .sprig { display: block; width: 20pt; height: 32pt; margin: 0 auto; }
    h2 { margin-top: 12pt; font-size: 19pt; line-height: 26pt; font-weight: 600; letter-spacing: -0.015em; }
    :not(header) + .paragraph { margin-top: 11pt; }

    .stop {
      position: relative; margin-left: 4pt; padding: 0 0 17pt 20pt;
      border-left: 0.75pt solid ${colors.washLilac};
    }
    .stop:last-child { padding-bottom: 0; border-color: transparent; }
    .stop .small { line-height: 9.5pt; padding-bottom: 4pt; }
    .stop::before {
      content: ""; position: absolute; top: 0.75pt; left: -4.125pt; width: 6pt; height: 6pt;
      border: 0.75pt solid ${colors.farewell}; border-radius: 50%; background: ${colors.knob};
    }
    .key-date::before { background: ${colors.farewell}; }
    .key-date p:last-child { font-weight: 600; }

    div + .group { margin-top: 38pt; }
    h3 { display: flex; align-items: center; }
    h3::after { content: ""; flex: 1; margin-left: 10pt; border-top: 0.75pt solid ${colors.washLilac}; }
    h4 { margin-top: 14pt; font-size: 9.5pt; font-weight: 600; color: ${colors.secondary}; }
    .item + .item { margin-top: 10pt; }
    .note + .note { margin-top: 20pt; }

    .album-page { break-before: page; min-height: ${safeArea(paper).height}pt; align-content: center; }
    .row + .row { padding-top: 22pt; }
    .row > div { display: flex; justify-content: center; }
    figure { flex: 1; min-width: 0; text-align: center; }
    figure + figure { margin-left: ${PHOTO_GAP}pt; }
    img { display: block; margin: 0 auto; border-radius: 3pt; }
    figcaption { max-width: 340pt; margin: 8pt auto 0; font-size: 10.5pt; line-height: 15pt; }
    figcaption p { text-wrap: balance; }

    @media screen { section { margin: 64pt auto; } }
  </style>`;
}
