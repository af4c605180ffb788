import { getExpiringRange, getWarrantyProgress, getWarrantyStatus } from "@/rules/warranty";

const EXPIRING_RANGE = getExpiringRange("2026-11-10", 30);

test.each([
  [null, "none"],
  ["2026-11-09", "expired"],
  ["2026-11-10", "expiring"],
  ["2026-12-10", "expiring"],
  ["2026-12-11", "active"],
])("a warranty ending %s is %s on 2026-11-10", (warrantyEndDate, expected) => {
  expect(getWarrantyStatus({ warrantyEndDate }, EXPIRING_RANGE)).toBe(expected);
});

test("a lifetime warranty is active", () => {
  expect(getWarrantyStatus({ lifetimeWarranty: true }, EXPIRING_RANGE)).toBe("active");
});

test("a warranty that ends on its purchase date has fully elapsed", () => {
  const item = { purchaseDate: "2026-11-10", warrantyEndDate: "2026-11-10" };
  expect(getWarrantyProgress(item, "2026-11-10")).toBe(1);
});
