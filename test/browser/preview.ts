import { test as base, expect } from "@playwright/test";

/** Each test starts on the sample journal, and fails if the page reports an error. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    page.on("dialog", (dialog) => dialog.accept());
    await page.goto("/");
    await expect(button(page, /^Amara Okafor,/)).toBeVisible({ timeout: 90_000 });

    await run(page);

    expect(errors).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const openTab = (page, name) => tap(page.getByRole("tab", { name }));

/** Pauses first, as a person would. A quicker press could be taken for half of a double tap. */
export async function tap(control) {
  await control.page().waitForTimeout(450);
  await control.click();
}

export async function inDevPanel(page, command) {
  await expect(button(page, "Dev panel")).not.toContainText("preparing", { timeout: 90_000 });
  await button(page, "Dev panel").click();
  await button(page, command).click();
}
