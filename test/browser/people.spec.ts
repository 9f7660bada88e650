import { expect } from "@playwright/test";
import { button, field, inDevPanel, tap, test } from "./preview";

test("a newcomer adds someone, logs a call, sees the score and is reminded", async ({ page }) => {
  await inDevPanel(page, "Reset to first run");
  await tap(button(page, "Begin"));
  await tap(button(page, "Allow notifications"));
  await tap(button(page, "Add a person"));
  await field(page, "Name").fill("Noor");
  await field(page, "Remind me after (days)").fill("14");
  await tap(button(page, "Save"));
  await tap(button(page, "Noor, Active, No contact yet, score 0"));
  await tap(button(page, "Log contact"));
  await tap(page.getByRole("radio", { name: "5 Close" }));
  await tap(button(page, "Save"));
  await expect(page.getByLabel("Score 100", { exact: true })).toBeVisible();
  await tap(button(page, "Back"));

  await inDevPanel(page, "Clock +30 days");
  await expect(button(page, /^Noor, Due/)).toBeVisible();
  await inDevPanel(page, "It's been a while since you talked with Noor.");

  await expect(page.getByText("The reminder is due")).toBeVisible();
});

test("a change is still there after a reload", async ({ page }) => {
  await tap(button(page, /^Amara Okafor,/));
  await tap(button(page, "Log contact"));
  await tap(button(page, "Save"));
  await expect(page.getByText("Last contact today")).toBeVisible();

  await page.reload();

  await expect(page.getByText("Last contact today")).toBeVisible();
});

test("a 60-letter name leaves its Due badge clear of the score", async ({ page }) => {
  await tap(button(page, "Add a person"));
  await field(page, "Name").fill("A".repeat(60));
  await tap(page.getByRole("radio", { name: "A month ago" }));
  await field(page, "Remind me after (days)").fill("7");
  await tap(button(page, "Save"));

  const row = button(page, /^A{60}, Due/);
  const badge = await row.getByText("Due", { exact: true }).boundingBox();
  const ring = await row.locator("svg").boundingBox();

  expect(badge.x + badge.width).toBeLessThan(ring.x);
});

test("a refused Save brings a birthday's error into view", async ({ page }) => {
  await tap(button(page, "Add a person"));
  await field(page, "Name").fill("Noor");
  await tap(button(page, "Birthday: Not set"));
  await page.getByLabel("Pick Birthday").fill("2999-03-14");
  const reason = page.getByText("A birthday can’t be in the future.");
  await expect(reason).toBeAttached();
  await button(page, "Choose a cover photo").scrollIntoViewIfNeeded();
  await expect(reason).not.toBeInViewport();

  await tap(button(page, "Save"));

  await expect(reason).toBeInViewport({ ratio: 1 });
});
