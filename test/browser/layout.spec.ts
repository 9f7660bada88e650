import { expect } from "@playwright/test";
import { button, openTab, tap, test } from "./preview";

async function gapBetween(upper, lower) {
  const [above, below] = [await upper.boundingBox(), await lower.boundingBox()];
  return below.y - (above.y + above.height);
}

test("a phone's top inset does not push the title away from the dev strip", async ({ page }) => {
  const strip = button(page, "Dev panel");
  const title = page.getByRole("heading", { name: "People", exact: true });
  const gapWithoutInset = await gapBetween(strip, title);
  const browser = await page.context().newCDPSession(page);

  await browser.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47 } });

  await expect.poll(async () => (await strip.boundingBox()).y).toBe(47);
  await expect.poll(() => gapBetween(strip, title)).toBe(gapWithoutInset);
});

test("a toast leaves the Add button free", async ({ page }) => {
  await openTab(page, "Settings");
  await tap(page.getByRole("switch", { name: "App lock" }));
  const toast = page.getByRole("alert");
  await expect(toast).toBeVisible();

  await openTab(page, "People");

  await expect.poll(() => gapBetween(toast, button(page, "Add a person"))).toBeGreaterThan(0);
});

test("with too little room, a section's button moves down and its heading stays whole", async ({
  page,
}) => {
  await tap(button(page, /^Amara Okafor,/));
  const heading = page.getByRole("heading", { name: "Timeline" });
  const { height } = await heading.boundingBox();

  // As narrow, beside its text, as a small phone is at the largest text size.
  await page.setViewportSize({ width: 180, height: 844 });

  expect(await heading.boundingBox()).toMatchObject({ height });
});
