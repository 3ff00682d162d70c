import { Platform } from "react-native"

import { findMapPage } from "../../../test/map-page"
import { renderApp } from "../../../test/render-app"

jest.mock("./page/map-page", () => require("../../../test/map-page"))

test("the map uses Expo's web view on Android, and react-native-webview on iOS", async () => {
  await renderApp({ url: "/properties/map" })

  const { dom } = await findMapPage()

  expect(dom.useExpoDOMWebView).toBe(Platform.OS === "android")
})
