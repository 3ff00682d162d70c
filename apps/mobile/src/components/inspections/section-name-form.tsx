import { assemblyNameSchema } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button, ListRow, TextField } from "../ui"

type SectionNameFormProps = {
  suggestions: readonly string[]
  initialName?: string
  submitLabel: string
  /** Returns why a well-formed `name` is refused, such as a duplicate, or null. */
  getNameError?: (name: string) => string | null
  onSubmit: (name: string) => void
}

export function SectionNameForm({
  suggestions,
  initialName = "",
  submitLabel,
  getNameError,
  onSubmit,
}: SectionNameFormProps): ReactElement {
  const [name, setName] = useState(initialName)
  const [error, setError] = useState<string>()

  function submitName(): void {
    const result = assemblyNameSchema.safeParse(name)
    const message = result.success ? getNameError?.(result.data) : result.error.issues[0]?.message
    setError(message ?? undefined)
    if (result.success && !message) onSubmit(result.data)
  }

  return (
    <View>
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion}
          title={suggestion}
          hasChevron
          onPress={() => onSubmit(suggestion)}
        />
      ))}
      <View className="gap-3 px-4 pt-4">
        <TextField
          label={suggestions.length > 0 ? "Or type a name" : "Section name"}
          value={name}
          error={error}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setName}
          onSubmitEditing={submitName}
        />
        <Button label={submitLabel} variant={name ? "primary" : "secondary"} onPress={submitName} />
      </View>
    </View>
  )
}
