import * as fc from "fast-check";
import { setItemArchived } from "@/services/itemService";
import { logRepair } from "@/services/recordService";
import { deleteTask } from "@/services/taskService";
import { addCompletion, addItem, addTask, getOffsetDate, TODAY } from "./testContext";

// Characters that are significant in SQL, CSV, JSON or the locale file, mixed with any code point.
const characterArbitrary = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  fc.constantFrom(..."\"',;\t\r\n =+-@%_\\{}<\0\ufeff\u2028aZ09é", "\ud83d"),
);

const createTextArbitrary = (maxLength) => fc.string({ unit: characterArbitrary, maxLength });
const createNameArbitrary = (maxLength) =>
  createTextArbitrary(maxLength).filter((text) => /[^\s\0\ud800-\udfff]/u.test(text));

export function createDateArbitrary(minOffset, maxOffset) {
  return fc.integer({ min: minOffset, max: maxOffset }).map(getOffsetDate);
}

const amountArbitrary = fc.option(fc.integer({ min: 0, max: 999_999_999_999 }));
const currencyArbitrary = fc.constantFrom("USD", "EUR", "JPY", "KWD");

const taskArbitrary = fc.record({
  title: createNameArbitrary(80),
  interval: fc.oneof(
    fc.constant({}),
    fc.record({ intervalDays: fc.integer({ min: 1, max: 3650 }) }),
    fc.record({ intervalMonths: fc.integer({ min: 1, max: 120 }) }),
  ),
  isFixedSchedule: fc.boolean(),
  nextDueDate: createDateArbitrary(-100, 400),
  reminderEnabled: fc.boolean(),
  completion: fc.option(
    fc.record({
      notes: createTextArbitrary(2000),
      nextDueDateSet: fc.option(createDateArbitrary(1, 400)),
      costMinor: amountArbitrary,
      currency: currencyArbitrary,
    }),
  ),
  isDeleted: fc.boolean(),
});

const itemArbitrary = fc.record({
  name: createNameArbitrary(80),
  categoryName: fc.option(createNameArbitrary(40)),
  purchaseDate: fc.option(createDateArbitrary(-9000, -100)),
  warranty: fc.oneof(
    fc.constant({ lifetimeWarranty: true }),
    fc.record({ warrantyEndDate: fc.option(createDateArbitrary(-100, 9000)) }),
  ),
  serialNumber: createTextArbitrary(60),
  location: createTextArbitrary(60),
  notes: createTextArbitrary(2000),
  brand: createTextArbitrary(60),
  model: createTextArbitrary(60),
  store: createTextArbitrary(60),
  warrantyContact: createTextArbitrary(200),
  priceMinor: amountArbitrary,
  currency: currencyArbitrary,
  tasks: fc.array(taskArbitrary, { maxLength: 2 }),
  repairTitle: fc.option(createNameArbitrary(80)),
  isArchived: fc.boolean(),
});

export const householdArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 5 });

// Stores a value of householdArbitrary through the services.
export async function addHousehold(context, household) {
  for (const { warranty, tasks, repairTitle, isArchived, ...itemFields } of household) {
    const { id: itemId } = await addItem(context, { ...itemFields, ...warranty });
    for (const { interval, completion, isDeleted, ...taskFields } of tasks) {
      const task = await addTask(context, { ...taskFields, ...interval, itemId });
      if (completion) await addCompletion(context, task, completion);
      if (isDeleted) await deleteTask(context, task.id);
    }
    if (repairTitle) await logRepair(context, { itemId, title: repairTitle, completedOn: TODAY });
    if (isArchived) await setItemArchived(context, { itemId, isArchived });
  }
}
