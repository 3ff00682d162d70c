import { splitAddress } from "@wythe/domain/addresses"
import { type ReactElement, useState } from "react"

import { DOOR_STEP } from "../../components/canvassing/house-number-stepper"
import { StreetForm } from "../../components/canvassing/street-form"
import { StreetMode } from "../../components/canvassing/street-mode"
import { useStreetPosition } from "../../hooks/canvassing/use-street-position"
import type { ScreenProps } from "../../navigation/types"

export function CanvassScreen({ navigation }: ScreenProps<"Canvass">): ReactElement {
  const [position, setPosition] = useStreetPosition()
  const [isChangingStreet, setIsChangingStreet] = useState(false)
  if (position && !isChangingStreet) {
    return (
      <StreetMode
        position={position}
        onMove={setPosition}
        onChangeStreet={() => setIsChangingStreet(true)}
      />
    )
  }

  return (
    <StreetForm
      initialLocality={splitAddress(position?.streetAddress ?? "").locality}
      onChoose={(streetAddress, houseNumber) => {
        setPosition({ streetAddress, houseNumber, step: DOOR_STEP })
        setIsChangingStreet(false)
      }}
      onClose={() => (position ? setIsChangingStreet(false) : navigation.goBack())}
    />
  )
}
