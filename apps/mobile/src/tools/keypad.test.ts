import { applyKeypadKey } from "./keypad"

test.each([
  ["appends a key", "12", { action: "insert", text: "5" }, false, "125"],
  ["replaces selected text", "12", { action: "insert", text: "5" }, true, "5"],
  ["deletes the last character", "7⅝", { action: "delete" }, false, "7"],
  ["deletes the feet mark with its space", "12' ", { action: "delete" }, false, "12"],
  ["adds a minus sign", "5", { action: "negate" }, false, "-5"],
  ["removes a minus sign", "-5", { action: "negate" }, false, "5"],
  ["starts a negative number over selected text", "35", { action: "negate" }, true, "-"],
])("%s", (_title, text, key, isSelected, expectedText) => {
  expect(applyKeypadKey(text, key, isSelected)).toBe(expectedText)
})
