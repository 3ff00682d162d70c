import { fireEvent, screen } from "@testing-library/react-native"

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export function pressButton(name) {
  return pressControl("button", name)
}

/** Waits for the field labelled `label`, and replaces its text. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
