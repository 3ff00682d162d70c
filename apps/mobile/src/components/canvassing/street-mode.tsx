import { splitAddress } from "@wythe/domain/addresses"
import { stepHouseNumber } from "@wythe/domain/canvassing"
import type { ReactElement } from "react"
import { View } from "react-native"

import { useStreetDoor } from "../../hooks/canvassing/use-street-door"
import type { StreetPosition } from "../../hooks/canvassing/use-street-position"
import { useTodaysDoors } from "../../hooks/canvassing/use-todays-doors"
import { formatCount, FormScreen, IconButton, joinDetails } from "../ui"
import { DoorStatus } from "./door-status"
import { HouseNumberStepper } from "./house-number-stepper"
import { TodaysDoors } from "./todays-doors"
import { VisitForm } from "./visit-form"

type StreetModeProps = {
  position: StreetPosition
  onMove: (position: StreetPosition) => void
  onChangeStreet: () => void
}

export function StreetMode({ position, onMove, onChangeStreet }: StreetModeProps): ReactElement {
  const door = useStreetDoor(position)
  const todaysDoors = useTodaysDoors()
  const { street, locality } = splitAddress(position.streetAddress)
  return (
    <FormScreen
      title={street}
      subtitle={joinDetails(locality, `${formatCount(todaysDoors.length, "door")} today`)}
      leading="close"
      actions={
        <IconButton icon="map" accessibilityLabel="Change street" onPress={onChangeStreet} />
      }
    >
      <View className="-mb-3">
        <HouseNumberStepper position={position} onChange={onMove} />
        <DoorStatus door={door} />
      </View>
      <VisitForm
        door={door}
        draftName="canvass-note"
        onSaved={() =>
          onMove({ ...position, houseNumber: stepHouseNumber(position.houseNumber, position.step) })
        }
        onUndone={() => onMove(position)}
      />
      <TodaysDoors doors={todaysDoors} />
    </FormScreen>
  )
}
