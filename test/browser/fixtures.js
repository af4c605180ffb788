import { test as baseTest, expect } from "@playwright/test";
import { createAppDriver } from "./appDriver";

export const TODAY = "2026-11-10";

// Provides `app`, a freshly installed preview at 08:00 on TODAY. Every test also asserts
// that the console stayed clean and that no request left the preview's origin.
export const test = baseTest.extend({
  async app({ page, baseURL }, runTest) {
    const consoleProblems = [];
    const externalUrls = [];
    page.on("pageerror", (error) => consoleProblems.push(error.message));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) consoleProblems.push(message.text());
    });
    page.context().on("request", (request) => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL)) externalUrls.push(url);
    });

    await page.clock.setSystemTime(new Date(`${TODAY}T08:00:00-05:00`));
    await page.goto("/");
    const app = createAppDriver(page);
    await expect(app.getButton("Add item")).toBeVisible();
    await runTest(app);

    expect(externalUrls).toEqual([]);
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
