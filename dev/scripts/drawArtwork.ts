import { type Colors, darkColors, lightColors } from "@/theme/colors";
import { chromium } from "@playwright/test";
import { findChromium } from "./findChromium";

// The mark: one person, and another on a wider orbit who is still near.
function mark(ring: string, companion: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale})">
    <path d="M 28.5 -5.5 A 29 29 0 1 1 5.5 -28.5" fill="none" stroke="${ring}"
      stroke-width="4.5" stroke-linecap="round"/>
    <circle r="13" fill="${ring}"/><circle cx="20.5" cy="-20.5" r="8" fill="${companion}"/></g>`;
}

const wash = `<linearGradient id="wash" x2="0.8" y2="1">
    <stop stop-color="${lightColors.washPeach}"/>
    <stop offset="0.45" stop-color="${lightColors.washRose}"/>
    <stop offset="1" stop-color="${lightColors.washLilac}"/>
  </linearGradient><rect width="100" height="100" fill="url(#wash)"/>`;

const GLOWS = [
  { color: "washPeach", cx: 8, cy: 4, rx: 85, ry: 36 },
  { color: "washRose", cx: 102, cy: 24, rx: 70, ry: 32 },
  { color: "washLilac", cx: -2, cy: 60, rx: 82, ry: 38 },
  { color: "washSage", cx: 96, cy: 96, rx: 82, ry: 38 },
] as const;

function screenWash(colors: Colors): string {
  const glows = GLOWS.map(
    ({ color, cx, cy, rx, ry }) => `<radialGradient id="${color}">
      <stop offset="0.1" stop-color="${colors[color]}"/>
      <stop offset="1" stop-color="${colors[color]}" stop-opacity="0"/>
    </radialGradient><ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="url(#${color})"/>`,
  );
  return `<rect width="100" height="100" fill="${colors.base}"/>${glows.join("")}`;
}

function landscape(sky: string, far: string, near: string, sunX: number): string {
  return `<rect width="100" height="100" fill="${sky}"/>
    <circle cx="${sunX}" cy="34" r="7" fill="white" opacity="0.7"/>
    <path d="M0 58 C 20 44 34 47 52 55 S 84 58 100 45 V100 H0Z" fill="${far}"/>
    <path d="M0 69 C 24 60 42 60 60 66 S 88 71 100 61 V100 H0Z" fill="${near}"/>`;
}

const { text, farewell } = lightColors;

const ARTWORK: [file: string, width: number, height: number, drawing: string][] = [
  ["assets/icon.png", 1024, 1024, wash + mark(text, farewell, 1)],
  ["assets/adaptive-icon.png", 1024, 1024, mark(text, farewell, 0.7)],
  ["assets/adaptive-background.png", 432, 432, wash],
  ["assets/notification-icon.png", 96, 96, mark("white", "white", 1.4)],
  ["assets/splash.png", 1024, 1024, mark(text, farewell, 1)],
  ["assets/splash-dark.png", 1024, 1024, mark(darkColors.text, darkColors.farewell, 1)],
  ["src/theme/wash/light.png", 192, 192, screenWash(lightColors)],
  ["src/theme/wash/dark.png", 192, 192, screenWash(darkColors)],
  ["dev/sample/pictures/dusk.jpg", 1200, 900, landscape("#F6C79C", "#D98E96", "#6D5F92", 68)],
  ["dev/sample/pictures/coast.jpg", 1200, 900, landscape("#BFE0EF", "#8DB3C8", "#406B61", 56)],
  ["dev/sample/pictures/night.jpg", 1200, 900, landscape("#CBBDE6", "#8885BB", "#3D3F6B", 40)],
  ["dev/sample/pictures/garden.jpg", 1200, 900, landscape("#FAE1AF", "#C9B26B", "#69713F", 50)],
  ["dev/sample/pictures/dunes.jpg", 900, 1200, landscape("#F8D9CF", "#E0A98A", "#9C5F4C", 36)],
];

async function drawArtwork(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [file, width, height, drawing] of ARTWORK) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<svg viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice"
      style="position: fixed; inset: 0; width: 100%; height: 100%">${drawing}</svg>`);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawArtwork();
