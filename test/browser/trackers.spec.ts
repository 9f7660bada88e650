import { expect } from "@playwright/test";
import { button, openTab, tap, test } from "./preview";

test("a dragged item keeps its new place after a reload", async ({ page }) => {
  await openTab(page, "Trackers");
  await tap(button(page, /^Before she moves,/));
  const handles = page.getByTestId("drag-handle");
  const thirdItem = page.getByRole("checkbox").nth(2);
  const target = await handles.nth(2).boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  // A finger rests for a moment before it moves, and that starts the drag.
  await page.waitForTimeout(400);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await expect(thirdItem).toHaveAccessibleName("I’m proud of you for applying");
  await tap(button(page, /^I’m proud of you/));
  await expect(page.getByText("Place 3 of 5")).toBeVisible();
  await tap(button(page, "Back"));

  await page.reload();

  await expect(thirdItem).toHaveAccessibleName("I’m proud of you for applying");
});
