import { addressSchema, capitalizeName, parseAddress, splitAddress } from "@wythe/domain/addresses"
import { getStreetAddress } from "@wythe/domain/canvassing"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { useKnownStreets } from "../../hooks/canvassing/use-known-streets"
import { Button, FormScreen, IconTile, ListRow, SectionHeading, TextField } from "../ui"

// Both fields and a house number together stay within the limit of an address.
const MAX_FIELD_LENGTH = 120

type StreetFormProps = {
  /** The town of the previous street, since the next one is usually around the corner. */
  initialLocality: string
  onChoose: (streetAddress: string, houseNumber: string) => void
  onClose: () => void
}

export function StreetForm({ initialLocality, onChoose, onClose }: StreetFormProps): ReactElement {
  const [street, setStreet] = useState("")
  const [locality, setLocality] = useState(initialLocality)
  const [error, setError] = useState<string>()
  const knownStreets = useKnownStreets(street)

  function chooseTypedStreet(): void {
    const address = [capitalizeName(street.trim()), locality.trim()].filter(Boolean).join(", ")
    if (!addressSchema.safeParse(street).success) return setError("Enter the street’s name")
    onChoose(getStreetAddress(address), parseAddress(address).houseNumber)
  }

  return (
    <FormScreen
      title="Choose a street"
      leading="close"
      onBack={onClose}
      footer={<Button label="Start canvassing" onPress={chooseTypedStreet} />}
    >
      <TextField
        label="Street"
        placeholder="Orchard Lane"
        value={street}
        onChangeText={setStreet}
        maxLength={MAX_FIELD_LENGTH}
        error={error}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        label="Town, state and ZIP"
        placeholder="Media, PA 19063"
        value={locality}
        onChangeText={setLocality}
        maxLength={MAX_FIELD_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={chooseTypedStreet}
      />
      {knownStreets.length > 0 && (
        <View className="-mx-4">
          <SectionHeading title="Your streets" />
          {knownStreets.map((streetAddress) => (
            <ListRow
              key={streetAddress}
              title={splitAddress(streetAddress).street}
              subtitle={splitAddress(streetAddress).locality}
              leading={<IconTile icon="map-pin" />}
              onPress={() => onChoose(streetAddress, "")}
            />
          ))}
        </View>
      )}
    </FormScreen>
  )
}
