import type { ReactElement } from "react"
import { Pressable, ScrollView, View } from "react-native"

import { playSelectionHaptic } from "../../services/haptics"
import { cn } from "./class-names"
import type { SelectionProps } from "./options"
import { Text } from "./text"

/** Underlined tabs. They share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value, { hasIndicator?: boolean }>): ReactElement {
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {options.map((option) => {
            const isSelected = option.value === value
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => {
                  playSelectionHaptic()
                  onChange(option.value)
                }}
                className="grow items-center px-2 active:opacity-60"
              >
                <View
                  className={cn(
                    "min-h-12 justify-center border-b-2",
                    isSelected ? "border-foreground" : "border-transparent",
                  )}
                >
                  <Text
                    variant="label"
                    className={cn(!isSelected && "font-medium text-muted-foreground")}
                  >
                    {option.label}
                  </Text>
                  {option.hasIndicator && (
                    <View className="absolute top-2.5 -right-2 size-2 rounded-full bg-info" />
                  )}
                </View>
              </Pressable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}
