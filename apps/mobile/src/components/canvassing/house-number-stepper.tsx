import { stepHouseNumber } from "@wythe/domain/canvassing"
import type { ReactElement } from "react"
import { Platform, TextInput, View } from "react-native"

import type { StreetPosition } from "../../hooks/canvassing/use-street-position"
import { playSelectionHaptic } from "../../services/haptics"
import { cn, PressableScale, Text, useThemeColor } from "../ui"

/** Houses on one side of a street are two numbers apart. */
export const DOOR_STEP = 2

// A plain number pad has no letters for 12A. These two keyboards show the digits first.
const KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  android: "visible-password",
} as const)

type HouseNumberStepperProps = {
  position: StreetPosition
  onChange: (position: StreetPosition) => void
}

/** The last step button that was pressed is outlined: it is also the direction after each saved door. */
export function HouseNumberStepper({ position, onChange }: HouseNumberStepperProps): ReactElement {
  const placeholderColor = useThemeColor("muted-foreground")

  function renderStepButton(step: number): ReactElement {
    const label = step > 0 ? `+${step}` : `−${-step}`
    return (
      <PressableScale
        aria-label={`Step ${label}`}
        className={cn(
          "size-18 items-center justify-center rounded-full border-2 bg-muted",
          step === position.step ? "border-foreground" : "border-muted",
        )}
        onPress={() => {
          playSelectionHaptic()
          onChange({ ...position, step, houseNumber: stepHouseNumber(position.houseNumber, step) })
        }}
      >
        <Text variant="heading">{label}</Text>
      </PressableScale>
    )
  }

  return (
    <View className="flex-row items-center gap-2">
      {renderStepButton(-DOOR_STEP)}
      <TextInput
        aria-label="House number"
        placeholder="#"
        placeholderTextColor={placeholderColor}
        value={position.houseNumber}
        onChangeText={(houseNumber) => onChange({ ...position, houseNumber })}
        autoFocus={position.houseNumber === ""}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={10}
        maxFontSizeMultiplier={1.2}
        className={cn(
          "h-20 min-w-0 flex-1 rounded-lg text-center font-bold text-foreground",
          position.houseNumber.length > 4 ? "text-[36px]" : "text-[56px]",
        )}
      />
      {renderStepButton(DOOR_STEP)}
    </View>
  )
}
