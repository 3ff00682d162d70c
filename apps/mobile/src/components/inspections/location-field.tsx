import { ASSEMBLY_LOCATION_SUGGESTIONS, type AssemblyKind } from "@wythe/domain/conditions"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Pill, Text, TextField } from "../ui"

const SEPARATOR = ", "

type LocationFieldProps = {
  assemblyKind: AssemblyKind
  value: string
  error?: string
  onChange: (location: string) => void
}

/** Free text, in which each pill adds or removes its own phrase. */
export function LocationField({
  assemblyKind,
  value,
  error,
  onChange,
}: LocationFieldProps): ReactElement {
  const phrases = value.split(SEPARATOR).filter(Boolean)

  function togglePhrase(phrase: string): void {
    const nextPhrases = phrases.includes(phrase)
      ? phrases.filter((other) => other !== phrase)
      : [...phrases, phrase]
    onChange(nextPhrases.join(SEPARATOR))
  }

  return (
    <View className="gap-1">
      <Text variant="label">Location</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {ASSEMBLY_LOCATION_SUGGESTIONS[assemblyKind].map((phrase) => (
          <Pill
            key={phrase}
            selectionMode="multiple"
            label={phrase}
            isSelected={phrases.includes(phrase)}
            onPress={() => togglePhrase(phrase)}
          />
        ))}
      </View>
      <TextField
        label="Location"
        isLabelHidden
        placeholder="Or describe where"
        value={value}
        error={error}
        returnKeyType="done"
        onChangeText={onChange}
      />
    </View>
  )
}
