import { type ReactElement, useState } from "react"
import { TextInput, View } from "react-native"

import { cn } from "./class-names"
import { Icon } from "./icon"
import { PressableScale } from "./pressable-scale"
import { INPUT_TEXT_CLASS } from "./text-field"

type SearchFieldProps = {
  value: string
  onChangeText: (text: string) => void
  /** Also the field's accessible name. */
  placeholder: string
  autoFocus?: boolean
  className?: string
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={cn(
        "flex-row items-center rounded-lg border border-muted bg-muted pl-3.5",
        isFocused && "border-foreground",
        className,
      )}
    >
      <Icon name="search" color="muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColorClassName="accent-muted-foreground"
        className={cn(INPUT_TEXT_CLASS, "min-h-12 px-2.5")}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <PressableScale
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText("")}
          className="size-12 items-center justify-center"
        >
          <Icon name="x" color="muted-foreground" />
        </PressableScale>
      )}
    </View>
  )
}
