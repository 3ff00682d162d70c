export type KeypadKey =
  | { action: "insert"; text: string }
  | { action: "delete" | "clear" | "negate" }

export const MAX_FIELD_LENGTH = 24

/** The feet key inserts a space after its mark, and one press of delete removes both. */
export const FEET_KEY_TEXT = "' "

/** `isSelected` means that the whole text is selected, so that an inserted key replaces it. */
export function applyKeypadKey(text: string, key: KeypadKey, isSelected: boolean): string {
  switch (key.action) {
    case "insert":
      return isSelected ? key.text : (text + key.text).slice(0, MAX_FIELD_LENGTH)
    case "delete":
      return text.slice(0, text.endsWith(FEET_KEY_TEXT) ? -FEET_KEY_TEXT.length : -1)
    case "clear":
      return ""
    case "negate":
      if (isSelected) return "-"
      return text.startsWith("-") ? text.slice(1) : `-${text}`
  }
}
