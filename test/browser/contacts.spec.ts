import { expect } from "@playwright/test";
import { button, field, tap, test } from "./preview";

test("scrolling reaches a contact beyond the timeline's first page", async ({ page }) => {
  await tap(button(page, /^Dad,/));
  await tap(button(page, "Log contact"));
  await tap(button(page, /^Date:/));
  await page.getByLabel("Pick Date").fill("2001-06-01");
  await tap(button(page, "Save"));
  await tap(button(page, /^Show all \d+ contacts/));
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, /Jun 1, 2001/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test("search finds a note without its accents, and opens it", async ({ page }) => {
  await tap(button(page, "Search"));
  await page.getByLabel("A name, or a few words").pressSequentially("brulee cafe");

  await tap(button(page, /^Lena Fischer and Maya The café/));

  await expect(field(page, "Note")).toHaveValue(/crème brûlée/);
});
