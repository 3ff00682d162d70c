import { fireEvent, screen } from "@testing-library/react-native"

import { renderApp } from "../render-app"
import { createLeadServer } from "./lead-server"

export const NOTE_BODY = "Chimney leans toward the street"

/** Opens the app, goes offline, and saves a note on the lead "a". */
export async function renderAppWithQueuedNote() {
  const server = createLeadServer()
  const app = await renderApp({ server, url: "/leads/a?tab=notes" })
  const noteField = await screen.findByLabelText("Add a note")
  await app.setOnline(false)
  fireEvent.changeText(noteField, NOTE_BODY)
  fireEvent.press(screen.getByRole("button", { name: "Save note" }))
  await screen.findByText("Offline · 1 change to send")
  return { ...app, server }
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }))
}
