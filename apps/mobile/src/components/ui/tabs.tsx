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
    <View className="border-border border-b">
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
                    className={cn(!isSelected && "text-muted-foreground font-medium")}
                  >
                    {option.label}
                  </Text>
                  {option.hasIndicator && (
                    <View className="bg-info absolute top-2.5 -right-2 size-2 rounded-full" />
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
