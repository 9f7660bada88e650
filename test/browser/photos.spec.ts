import { expect } from "@playwright/test";
import { button, field, openTab, tap, test } from "./preview";

/** A 4032 × 3024 JPEG whose EXIF says to turn it a quarter, as a phone held upright writes. */
async function sidewaysJpeg(page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement("canvas"), { width: 4032, height: 3024 }).toDataURL(
      "image/jpeg",
    ),
  );
  const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
  const orientationSix = "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000";
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(orientationSix, "hex"), jpeg.subarray(2)]);
}

test("a large sideways photo is stored upright at 1536 × 2048, and outlives a reload", async ({
  page,
}) => {
  await tap(button(page, /^Amara Okafor,/));
  const chooser = page.waitForEvent("filechooser");
  await tap(button(page, "Add photos"));
  await (
    await chooser
  ).setFiles({ name: "tall.jpg", mimeType: "image/jpeg", buffer: await sidewaysJpeg(page) });
  await tap(button(page, "Photo 1"));
  await expect(button(page, "Edit photo")).toBeVisible();

  await page.reload();

  const image = page.locator("img").filter({ visible: true });
  await expect(image).toHaveJSProperty("naturalWidth", 1536);
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
});

test.describe("a swipe in a paused slideshow", () => {
  test.beforeEach(async ({ page }) => {
    await tap(button(page, /^Maya,/));
    await tap(button(page, "Play slideshow"));
    await tap(button(page, "Pause"));
  });

  async function swipeLeft(page) {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 10 });
    await page.mouse.up();
  }

  test("skips, and does not also count as a tap", async ({ page }) => {
    const place = page.getByText(/^\d of 3/);
    const before = await place.textContent();

    await swipeLeft(page);

    await expect(place).not.toHaveText(before);
    await expect(button(page, "Resume")).toBeVisible();
  });

  test("does not swallow the tap after it", async ({ page }) => {
    await swipeLeft(page);

    await tap(page.getByTestId("tap-area").first());

    await expect(button(page, "Pause")).toBeVisible();
  });
});

test("a letter typed key by key is whole after a reload", async ({ page }) => {
  const letter = "Dear Dad, the shed door sticks again.";
  await openTab(page, "Archives");
  await tap(button(page, "New archive"));
  await tap(button(page, "Continue"));

  await field(page, "Letter").pressSequentially(letter, { delay: 80 });
  await page.waitForTimeout(1000);
  await page.reload();

  await expect(field(page, "Letter")).toHaveValue(letter);
});
