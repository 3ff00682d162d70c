import { screen } from "@testing-library/react-native"
import { View } from "react-native"

import type { MapPageProps } from "../src/components/map/map-types"

/** Stands in for the map's web view, which jest cannot run. Mock the page's module with this one. */
export default function FakeMapPage(props: MapPageProps) {
  return <View testID="map-page" {...props} />
}

/** Waits for the map, and returns what the app has passed to its page. */
export async function findMapPage(): Promise<MapPageProps> {
  return (await screen.findByTestId("map-page")).props
}
