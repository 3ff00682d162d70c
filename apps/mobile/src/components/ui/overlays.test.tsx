import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native"
import { launchImageLibraryAsync } from "expo-image-picker"
import { useState } from "react"
import { DeviceEventEmitter, Modal, Platform, ScrollView, TextInput } from "react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { ActionSheet, Button, SelectField, Sheet, Text, UiProvider, useToast } from "."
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

function ToastButton() {
  const showToast = useToast()
  return <Button label="Save" onPress={() => showToast({ message: "Not saved", isError: true })} />
}

async function renderSheet() {
  const onClosed = jest.fn()
  render(
    <OpenSheet onClosed={onClosed}>
      <Text>Content</Text>
      <ToastButton />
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

test("a toast shows inside an open sheet, not under it", async () => {
  await renderSheet()

  await pressButton("Save")

  expect(within(screen.UNSAFE_getByType(Sheet)).getByText("Not saved")).toBeOnTheScreen()
  expect(screen.getAllByText("Not saved")).toHaveLength(1)
})

test("a toast stays when its sheet closes", async () => {
  await renderSheet()
  await pressButton("Save")

  await pressButton("Close")

  expect(screen.getByText("Not saved")).toBeOnTheScreen()
})

test("a sheet scrolls to the focused field when the keyboard opens on iOS", async () => {
  await renderSheet()
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
    measureLayout: (_content, onMeasured) => onMeasured(0, 500),
  })

  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } }))

  expect(scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 460 }]] : [])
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
