import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { launchImageLibraryAsync } from "expo-image-picker"
import { useState } from "react"
import { Modal, Platform } from "react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { ActionSheet, SelectField, Sheet, Text, UiProvider } from "."
import { pressButton, pressControl } from "../../../test/user-actions"
import { createDeferred } from "../../../test/wait"
import { photoPicker } from "../../services/photo-picker"

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}))

function OpenSheet({ component: Component = Sheet, ...props }) {
  const [isOpen, setIsOpen] = useState(true)
  return <Component title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
}

async function renderSheet() {
  const onClosed = jest.fn()
  render(
    <OpenSheet onClosed={onClosed}>
      <Text>Content</Text>
    </OpenSheet>,
    { wrapper: UiProvider },
  )
  await screen.findByText("Content")
  return onClosed
}

test("a sheet unmounts its content after Close", async () => {
  await renderSheet()

  await pressButton("Close")

  await waitFor(() =>
    expect(screen.queryByText("Content", { includeHiddenElements: true })).toBeNull(),
  )
})

test("a sheet closes on Android's back button and on VoiceOver's escape gesture", async () => {
  const onClosed = await renderSheet()

  if (Platform.OS === "android") fireEvent(screen.UNSAFE_getByType(Modal), "requestClose")
  else fireEvent(screen.getByText("Content"), "accessibilityEscape")

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1))
})

test("a sheet closes when its header is dragged down", async () => {
  const onClosed = await renderSheet()

  await act(async () => {
    fireGestureHandler(getByGestureTestId("sheet-drag"), [
      { state: State.ACTIVE, translationY: 120 },
      { state: State.END, translationY: 120 },
    ])
  })

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1))
})

test("a sheet stays out of the way of the photo picker on iOS, and then returns", async () => {
  await renderSheet()
  const pickerResult = createDeferred()
  launchImageLibraryAsync.mockReturnValue(pickerResult.promise)

  await act(async () => void photoPicker.pickPhotos({ targetId: "1" }))
  const isHiddenDuringPicker = screen.queryByText("Content") === null
  await act(async () => pickerResult.resolve({ canceled: true, assets: null }))

  expect(isHiddenDuringPicker).toBe(Platform.OS === "ios")
  expect(screen.getByText("Content")).toBeOnTheScreen()
})

test("an action sheet disables an action and shows its disabledReason", async () => {
  const actions = [
    { label: "Paste", icon: "clipboard", disabledReason: "Needs connection", onPress: jest.fn() },
  ]
  render(<OpenSheet component={ActionSheet} actions={actions} />, { wrapper: UiProvider })

  const row = await screen.findByRole("button", { name: "Paste" })

  expect(row).toBeDisabled()
  expect(row).toHaveTextContent(/Needs connection/)
})

test("a select field reports the option that is chosen in its sheet", async () => {
  const onChange = jest.fn()
  const options = [{ value: "modular", label: "Modular" }]
  render(<SelectField label="Brick size" options={options} value={null} onChange={onChange} />, {
    wrapper: UiProvider,
  })

  await pressButton("Brick size: Choose")
  await pressControl("radio", "Modular")

  expect(onChange).toHaveBeenCalledWith("modular")
})
