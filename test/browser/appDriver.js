import fs from "node:fs/promises";
import { expect } from "@playwright/test";

// Drives the preview by accessible names, as a user of a screen reader would.
export function createAppDriver(page) {
  const phone = page.getByRole("main");
  const getControl = (role, name) => phone.getByRole(role, { name, exact: true });
  const getButton = (name) => getControl("button", name);
  const getField = (label) => phone.getByLabel(label, { exact: true }).filter({ visible: true });
  const pressButton = (name) => getButton(name).first().click();
  const fillField = (label, text) => getField(label).fill(text);

  const getText = (text) => phone.getByText(text).filter({ visible: true });

  // Presses a control in the open dialog or sheet and waits for it to close.
  async function pressInDialog(name, role = "button") {
    const control = phone.getByRole("dialog").getByRole(role, { name, exact: true });
    await control.click();
    await expect(control).toBeHidden();
  }

  async function setDate(label, date) {
    const addButton = getButton(`${label}, Add date`);
    await expect(addButton.or(getField(label))).toBeVisible();
    if (await addButton.isVisible()) await addButton.click();
    await fillField(label, date);
  }

  async function saveForm() {
    await pressButton("Save");
    await expect(getButton("Save")).toBeHidden();
  }

  // Runs `openChooser` and answers the file chooser with `file` (`{ name, buffer }`).
  async function chooseFile(openChooser, file) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openChooser()]);
    await chooser.setFiles({ mimeType: "application/octet-stream", ...file });
  }

  // Presses the button `name` and returns the shared file as `{ name, buffer }`.
  async function shareFile(name) {
    const [download] = await Promise.all([page.waitForEvent("download"), pressButton(name)]);
    return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
  }

  // The panel may be collapsed, so its controls are operated without a visibility check.
  async function loadDataset(label) {
    await page.getByText(label).dispatchEvent("click");
    await expect(getButton(/^Appliances, /)).toBeVisible({ timeout: 30_000 });
  }

  return {
    page,
    phone,
    getControl,
    getButton,
    getField,
    getText,
    pressButton,
    pressInDialog,
    fillField,
    setDate,
    saveForm,
    chooseFile,
    shareFile,
    openTab: (name) => phone.getByRole("tab", { name }).click(),
    goBack: () => phone.getByLabel(/back$/i).filter({ visible: true }).click(),
    getPendingAlerts: () =>
      page.getByRole("list", { name: "Pending alerts" }).getByRole("listitem"),
    setPermission: (permission) =>
      page.getByLabel("Notification permission").selectOption(permission, { force: true }),
    loadSampleHousehold: () => loadDataset("Load sample household"),
    loadGeneratedItems: () => loadDataset("Load 5,000 items"),
  };
}
