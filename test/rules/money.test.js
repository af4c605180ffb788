import { parseTypedAmount, toDecimalText } from "@/rules/money";

test.each([
  ["249,90", ",", "EUR", 24990],
  ["$1,249.90", ".", "USD", 124990],
  ["1.249,90 €", ",", "EUR", 124990],
  ["1\u202f249,90", ",", "EUR", 124990],
  ["CHF 1’249.–", ".", "CHF", 124900],
  ["1,24,900", ".", "INR", 12490000],
  ["249.90", ",", "EUR", 24990],
  ["1.249", ",", "EUR", 124900],
  ["1.249", ".", "KWD", 1249],
  ["12,000", ".", "JPY", 12000],
  [".5", ".", "USD", 50],
  ["٢٤٩٫٩٠", ".", "SAR", 24990],
  ["0", ".", "USD", 0],
  [" ", ".", "USD", null],
])("%p with decimal mark %p in %s is %p minor units", (text, decimalMark, currency, expected) => {
  expect(parseTypedAmount(text, decimalMark, currency)).toBe(expected);
});

test.each(["free", "-5", "1.2.3", "12.345", "5k", "10-20", "1e3", "€5"])(
  "%p is unreadable as dollars",
  (text) => {
    expect(parseTypedAmount(text, ".", "USD")).toBeNaN();
  },
);

test("minor units are formatted with the currency's decimals and the region's mark", () => {
  expect([toDecimalText(5, "EUR", ","), toDecimalText(500, "JPY")]).toEqual(["0,05", "500"]);
});
