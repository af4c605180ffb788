import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { addCalendarDays, addCalendarMonths } from "@/rules/calendar";
import { suggestCategoryIcon } from "@/rules/categories";
import { createRandom } from "./random";

const splitWords = (text) => text.trim().split(/\s*,\s*/);

const CATEGORY_NAMES = splitWords(
  "Appliances, Bathroom, Electronics, Furniture, Garden, Heating, Kitchen, Tools",
);
const PRODUCTS = splitWords(`
  Dishwasher, Kettle, Lamp, Drill, Sofa, Router, Monitor, Boiler, Toaster, Camera, Bookcase, Mower,
  Speaker, Printer, Heater, Blender, Crêpe maker, Armchair, Freezer, Smoke alarm, Vacuum, Desk`);
const LOCATIONS = splitWords(
  "Kitchen, Garage, Loft, Hall, Office, Shed, Bedroom, Living room, Utility room, Cellar",
);
const BRANDS = splitWords("Norvik, Altura, Brennholt, Kestrel, Lumio, Oakden, Tessera, Voltan");
const STORES = splitWords("Harbour Electrical, Corner Hardware, Mill Lane Furniture, Online");
const NOTE_WORDS = splitWords(`
  manual, drawer, spare, filter, bracket, installer, left, door, scratch, fuse, cable, behind, shelf,
  replaced, receipt, valve, setting, winter, naïve, hinge, remote, battery, “quiet”, mode, café`);
const TASK_TITLES = splitWords("Clean the filter, Descale, Service, Test, Oil, Replace battery");

function createUuidFactory(random) {
  const getHex = (length) =>
    random
      .getInteger(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, "0");
  return () =>
    `${getHex(4)}${getHex(4)}-${getHex(4)}-4${getHex(3)}-a${getHex(3)}-${getHex(6)}${getHex(6)}`;
}

// 2% of notes are about 1,500 characters long, 30% are one sentence, and the rest are empty.
function generateNotes(random) {
  const percentile = random.getInteger(1, 100);
  if (percentile > 32) return "";
  return Array.from({ length: percentile <= 2 ? 210 : 8 }, () => random.pickValue(NOTE_WORDS)).join(
    " ",
  );
}

function generateItemFields(random, today) {
  const purchaseDate = addCalendarDays(today, -random.getInteger(0, 1800));
  const hasPrice = random.getBoolean(0.8);
  return {
    name: `${random.pickValue(PRODUCTS)} ${random.getInteger(1, 999)}`,
    purchaseDate,
    warrantyEndDate: random.getBoolean(0.75)
      ? addCalendarMonths(purchaseDate, random.pickValue([12, 24, 36, 60]))
      : null,
    serialNumber: `SN-${random.getInteger(100_000, 999_999)}`,
    location: random.pickValue(LOCATIONS),
    notes: generateNotes(random),
    brand: random.pickValue(BRANDS),
    model: `M${random.getInteger(100, 9999)}`,
    store: random.pickValue(STORES),
    priceMinor: hasPrice ? random.getInteger(500, 150_000) : null,
    currency: hasPrice ? "USD" : null,
    lifetimeWarranty: false,
    warrantyContact: "",
    archivedOn: null,
  };
}

// Returns a valid backup of `itemCount` items. 40% have a task, each with 0 to 4 history records.
export function generateBackup({ itemCount, today, seed = 1 }) {
  const random = createRandom(seed);
  const createId = createUuidFactory(random);
  const exportedAt = `${today}T08:00:00.000Z`;
  const createIdentity = () => ({ id: createId(), createdAt: exportedAt, updatedAt: exportedAt });
  const categories = CATEGORY_NAMES.map((name) => ({
    ...createIdentity(),
    name,
    icon: suggestCategoryIcon(name),
  }));
  const tables = { categories, items: [], tasks: [], records: [], attachments: [] };

  function addTaskWithHistory(itemId) {
    const intervalDays = random.pickValue([30, 90, 180, 365]);
    const task = {
      ...createIdentity(),
      itemId,
      title: random.pickValue(TASK_TITLES),
      intervalDays,
      nextDueDate: addCalendarDays(today, random.getInteger(-10, intervalDays)),
      reminderEnabled: random.getBoolean(0.7),
      reminderTime: "09:00",
    };
    tables.tasks.push(task);
    for (let intervalCount = random.getInteger(0, 4); intervalCount > 0; intervalCount -= 1) {
      const completedOn = addCalendarDays(task.nextDueDate, -intervalCount * intervalDays);
      tables.records.push({
        ...createIdentity(),
        itemId,
        taskId: task.id,
        completedOn,
        notes: generateNotes(random),
        nextDueDateSet: addCalendarDays(completedOn, intervalDays),
      });
    }
  }

  for (let index = 0; index < itemCount; index += 1) {
    const categoryId = random.getBoolean(0.9) ? random.pickValue(categories).id : null;
    const item = { ...createIdentity(), categoryId, ...generateItemFields(random, today) };
    tables.items.push(item);
    if (random.getBoolean(0.4)) addTaskWithHistory(item.id);
  }
  return {
    format: "home-records-backup",
    schemaVersion: 1,
    exportedAt,
    settings: DEFAULT_PREFERENCES,
    ...tables,
  };
}
