import { expect } from "@playwright/test";
import { button, field, openTab, tap, test } from "./preview";

const PASSPHRASE = "seven quiet harbours";

test("a backup that the real cipher sealed restores after a reload", async ({ page }) => {
  await openTab(page, "Settings");
  await tap(button(page, /^Save a backup/));
  await field(page, "New passphrase").fill(PASSPHRASE);
  await field(page, "Type it again").fill(PASSPHRASE);
  await tap(button(page, "Choose where to save"));
  const saved = await page.getByText(/It holds .* and [1-9]\d* photos\./).textContent();
  await page.goto("/settings/delete-all");
  await page.getByRole("textbox").fill("DELETE");
  await tap(button(page, /^Delete/));
  await expect(page.getByText("All data has been deleted")).toBeVisible();

  await page.goto("/settings/restore");
  await tap(button(page, "Choose the folder"));
  await field(page, "Passphrase").fill(PASSPHRASE);
  await tap(button(page, "Open the backup"));
  await tap(button(page, "Replace my journal"));

  await expect(page.getByText(`Restored ${saved.split("It holds ")[1]}`)).toBeVisible();
  await page.goto("/");
  await expect(button(page, /^Amara Okafor,/)).toBeVisible();
});
