import { expect } from "@playwright/test";
import { button, openTab, test } from "./preview";

const STAGES = ["Active", "Steady", "Drifting", "Distant", "Farewell"];

test("on a narrow phone the five stage labels stay apart", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await openTab(page, "Reports");

  const labels = await Promise.all(
    STAGES.map((stage) =>
      button(page, new RegExp(`^${stage}: `))
        .getByText(stage)
        .boundingBox(),
    ),
  );

  const gapsWithinLines = labels.slice(1).flatMap((label, index) => {
    const before = labels[index];
    return label.y === before.y ? label.x - before.x - before.width : [];
  });
  expect(Math.min(...gapsWithinLines)).toBeGreaterThanOrEqual(8);
});
