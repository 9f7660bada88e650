import { expect } from "@playwright/test";
import { button, field, test } from "./preview";

test("scrolling reaches a contact beyond the timeline's first page", async ({ page }) => {
  await button(page, /^Dad,/).click();
  await button(page, "Log contact").click();
  await button(page, /^Date:/).click();
  await page.getByLabel("Pick Date").fill("2001-06-01");
  await button(page, "Save").click();
  await button(page, /^Show all \d+ contacts/).click();
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(button(page, /Jun 1, 2001/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test("search finds a note without its accents, and opens it", async ({ page }) => {
  await button(page, "Search").click();
  await page.getByLabel("A name, or a few words").pressSequentially("brulee cafe");

  await button(page, /^Lena Fischer and Maya The café/).click();

  await expect(field(page, "Note")).toHaveValue(/crème brûlée/);
});
