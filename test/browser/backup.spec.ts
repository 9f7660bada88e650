import { expect } from "@playwright/test";
import { button, field, openTab, test } from "./preview";

const PASSPHRASE = "seven quiet harbours";

/** Waits first, so that the app does not take two clicks on one spot for a double tap. */
async function press(page, name) {
  await page.waitForTimeout(450);
  await button(page, name).click();
}

test("a backup that the real cipher sealed restores after a reload", async ({ page }) => {
  await openTab(page, "Settings");
  await press(page, /^Save a backup/);
  await field(page, "New passphrase").fill(PASSPHRASE);
  await field(page, "Type it again").fill(PASSPHRASE);
  await press(page, "Choose where to save");
  const saved = await page.getByText(/It holds .* and [1-9]\d* photos\./).textContent();
  await page.goto("/settings/delete-all");
  await page.getByRole("textbox").fill("DELETE");
  await press(page, /^Delete/);
  await expect(page.getByText("All data has been deleted")).toBeVisible();

  await page.goto("/settings/restore");
  await press(page, "Choose the folder");
  await field(page, "Passphrase").fill(PASSPHRASE);
  await press(page, "Open the backup");
  await press(page, "Replace my journal");

  await expect(page.getByText(`Restored ${saved.split("It holds ")[1]}`)).toBeVisible();
  await page.goto("/");
  await expect(button(page, /^Amara Okafor,/)).toBeVisible();
});
