import { screen } from "@testing-library/react-native"

import { buildUser } from "../../../test/builders"
import { renderApp } from "../../../test/render-app"
import {
  createProblem,
  createStubServer,
  PASSWORD,
  type StubServer,
} from "../../../test/stub-server"
import { createTeamServer } from "../../../test/team-server"
import { fillField, pressButton } from "../../../test/user-actions"

const DELETE_ROUTE = "POST /api/auth/delete-account"

function renderDeletion(server: StubServer, url = "/more/delete-account") {
  server.handle(DELETE_ROUTE, () => server.revokeTokens())
  return renderApp({ server, url })
}

async function confirmDeletion(buttonName = "Delete my account") {
  await fillField("Your password", PASSWORD)
  await pressButton(buttonName)
  await pressButton("Delete forever")
}

test("returns to an empty Sign-in after deleting the account", async () => {
  await renderDeletion(createStubServer())

  await confirmDeletion()

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("")
})

test("stays signed in after a wrong password", async () => {
  const { server } = await renderDeletion(createStubServer())
  server.handle(DELETE_ROUTE, () => createProblem(422, "wrong_password", "Wrong password."))

  await confirmDeletion()

  expect(await screen.findByText("Wrong password.")).toBeOnTheScreen()
})

test("lets someone without a company delete their account", async () => {
  const server = createStubServer()
  server.me.company = null
  await renderDeletion(server, "/")

  await pressButton("Delete account")
  await confirmDeletion()

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test("does not name the company when it has another admin", async () => {
  const { server } = await renderDeletion(
    createTeamServer({ teammates: [buildUser({ role: "admin" })] }),
  )

  await confirmDeletion()

  await screen.findByRole("button", { name: "Sign in" })
  expect(server.listRequests(DELETE_ROUTE).map(({ body }) => body)).toEqual([
    { password: PASSWORD },
  ])
})

test("stops the only admin until they type the company's name", async () => {
  await renderDeletion(createTeamServer())

  await fillField("Your password", PASSWORD)
  await pressButton("Delete company and account")

  expect(await screen.findByText("Type Keystone Masonry to confirm")).toBeOnTheScreen()
})

test("deletes the company with its only admin", async () => {
  const { server } = await renderDeletion(createTeamServer())

  await fillField("Company name", "keystone masonry")
  await confirmDeletion("Delete company and account")

  await screen.findByRole("button", { name: "Sign in" })
  expect(server.listRequests(DELETE_ROUTE)).toMatchObject([
    { body: { companyName: "Keystone Masonry" } },
  ])
})
