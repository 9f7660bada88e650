import { expect } from "@playwright/test";
import { button, field, openTab, tap, test } from "./preview";

const letterOf = (length) => "I miss you. ".repeat(length).slice(0, length - 1) + "x";

test.beforeEach(async ({ page }) => {
  await openTab(page, "Archives");
  await tap(button(page, "New archive"));
  await field(page, "Title").fill("The long way home");
  await tap(button(page, "Continue"));
});

test("finishing a letter of 10,010 characters brings its error into view", async ({ page }) => {
  const error = page.getByText("It is 10 over.");
  await field(page, "Letter").fill(letterOf(10_010));
  await page.getByText("Write as much or as little").scrollIntoViewIfNeeded();
  await expect(error).not.toBeInViewport();

  await tap(button(page, "Finish now"));

  await expect(error).toBeInViewport();
});

test("a long letter scrolls under the title bar without showing through it", async ({ page }) => {
  await field(page, "Letter").fill(letterOf(5000));
  await tap(button(page, "Finish now"));
  await tap(button(page, "Save archive"));
  await tap(button(page, "Read the whole letter"));
  const clip = await button(page, "Back").boundingBox();
  const scrollTo = (top) =>
    page.getByTestId("keepsake").evaluate((view, y) => (view.scrollTop = y), top);
  await scrollTo(800);
  await expect(page.getByText("The long way home").filter({ visible: true })).toHaveCount(2);
  const bar = await page.screenshot({ clip });

  await scrollTo(1213);

  expect((await page.screenshot({ clip })).equals(bar)).toBe(true);
});
