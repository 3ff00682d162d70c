import { FRACTION_GLYPHS } from "@wythe/domain/measurements"
import type { ReactElement } from "react"
import { Platform, View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { FEET_KEY_TEXT, type KeypadKey } from "../../tools/keypad"
import type { NumberField } from "../../tools/types"
import { cn, Icon, type IconName, PressableScale, Text } from "../ui"

type KeyDefinition = {
  label: string
  accessibilityLabel?: string
  icon?: IconName
  key: KeypadKey
  /** The only kind of field that takes the key. */
  keypad?: NumberField["keypad"]
}

function createTextKey(text: string, accessibilityLabel?: string): KeyDefinition {
  return { label: text, accessibilityLabel, key: { action: "insert", text } }
}

function createDigitKeys(digits: string): KeyDefinition[] {
  return Array.from(digits, (digit) => createTextKey(digit))
}

const FRACTION_KEYS = Object.entries(FRACTION_GLYPHS).map(([name, glyph]) =>
  createTextKey(glyph, name),
)

/** In reading order, five to a row. The Next key ends the last row. */
const MAIN_KEYS: KeyDefinition[] = [
  ...createDigitKeys("123"),
  { ...createTextKey(FEET_KEY_TEXT), label: "Feet", keypad: "length" },
  { label: "Delete", icon: "delete", key: { action: "delete" } },
  ...createDigitKeys("456"),
  { ...createTextKey('"'), label: "Inch", keypad: "length" },
  { label: "Clear", key: { action: "clear" } },
  ...createDigitKeys("789"),
  { ...createTextKey("/", "Fraction bar"), keypad: "length" },
  { ...createTextKey(" ", "Space"), icon: { material: "keyboard-space" }, keypad: "length" },
  createTextKey(".", "Decimal point"),
  createTextKey("0"),
  { label: "−", accessibilityLabel: "Minus", key: { action: "negate" }, keypad: "signed" },
]

// A browser moves focus to a pressed button, which would take it from the field being edited.
const KEEP_FOCUS_PROPS = Platform.select({
  web: { onMouseDown: (event: { preventDefault: () => void }) => event.preventDefault() },
  default: {},
})

type KeyProps = Omit<KeyDefinition, "key" | "keypad"> & {
  onPress: () => void
  isPrimary?: boolean
  disabled?: boolean
  className: string
}

function Key({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  isPrimary = false,
  disabled = false,
  className,
}: KeyProps): ReactElement {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic()
        onPress()
      }}
      className={cn("p-0.75", disabled && "opacity-30", className)}
    >
      <View
        className={cn(
          "flex-1 items-center justify-center rounded-md",
          isPrimary ? "bg-primary" : "bg-muted",
        )}
      >
        {icon ? (
          <Icon name={icon} size={24} />
        ) : (
          <Text
            variant="rowTitle"
            color={isPrimary ? "primary-foreground" : "foreground"}
            maxFontSizeMultiplier={1.2}
            className={cn(label.length === 1 && "font-medium text-[24px] leading-8")}
          >
            {label}
          </Text>
        )}
      </View>
    </PressableScale>
  )
}

type KeypadProps = {
  kind: NumberField["keypad"]
  onPressKey: (key: KeypadKey) => void
  nextLabel: string
  onNext: () => void
}

/** Replaces the system keyboard, whose number pad has no feet, inches or fractions. */
export function Keypad({ kind, onPressKey, nextLabel, onNext }: KeypadProps): ReactElement {
  return (
    <View role="group" aria-label="Keypad" className="-mx-3" {...KEEP_FOCUS_PROPS}>
      {kind === "length" && (
        <View className="flex-row">
          {FRACTION_KEYS.map(({ key, ...labels }) => (
            <Key
              key={labels.label}
              {...labels}
              className="h-13 flex-1"
              onPress={() => onPressKey(key)}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap">
        {MAIN_KEYS.map(({ key, keypad = kind, ...labels }) => (
          <Key
            key={labels.label}
            {...labels}
            disabled={keypad !== kind}
            className="h-14 grow basis-[19%]"
            onPress={() => onPressKey(key)}
          />
        ))}
        <Key label={nextLabel} isPrimary className="h-14 grow-2 basis-[38%]" onPress={onNext} />
      </View>
    </View>
  )
}
