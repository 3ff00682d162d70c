import { assemblyNameSchema } from "@wythe/domain/inspections"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Button, ListRow, TextField } from "../ui"

type SectionNameFormProps = {
  suggestions: readonly string[]
  initialName?: string
  submitLabel: string
  onSubmit: (name: string) => void
}

export function SectionNameForm({
  suggestions,
  initialName = "",
  submitLabel,
  onSubmit,
}: SectionNameFormProps): ReactElement {
  const [name, setName] = useState(initialName)
  const [error, setError] = useState<string>()

  function submitName(): void {
    const result = assemblyNameSchema.safeParse(name)
    setError(result.error?.issues[0]?.message)
    if (result.success) onSubmit(result.data)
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
