import { screen, waitFor } from "@testing-library/react-native"

import { buildUser } from "../../../test/builders"
import { renderApp } from "../../../test/render-app"
import { createProblem } from "../../../test/stub-server"
import { buildInvitation, createTeamServer, INVITATION_URL } from "../../../test/team-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const maria = buildUser({ name: "Maria Soto", email: "maria@keystone.example" })

function renderTeam(team: Parameters<typeof createTeamServer>[0] = { teammates: [maria] }) {
  return renderApp({ server: createTeamServer(team), url: "/more/team" })
}

async function submitInvitation(email = "luis@crew.example") {
  await pressButton("Invite someone")
  await fillField("Email", email)
  await pressControl("radio", "Reviewer")
  await pressButton("Send invitation")
}

describe("the team list", () => {
  test("shows each member with their role", async () => {
    await renderTeam()

    expect(await screen.findByRole("button", { name: /Maria Soto/ })).toHaveTextContent(
      /Field user/,
    )
  })

  test("invites an admin who is alone to add their crew", async () => {
    await renderTeam({})

    expect(await screen.findByText("Just you so far")).toBeOnTheScreen()
  })

  test("stays readable offline, with inviting disabled", async () => {
    const app = await renderTeam()
    await screen.findByText("Maria Soto")

    await app.setOnline(false)

    expect(screen.getByText("Maria Soto")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Invite someone" })).toBeDisabled()
  })

  test("loads on Retry after a failure", async () => {
    const server = createTeamServer()
    server.handle("GET /api/members", () => createProblem(500, "internal_error", "Server failed."))
    await renderApp({ server, url: "/more/team" })
    await screen.findByText("Server failed.")
    server.handle("GET /api/members", () => ({ items: [maria] }))

    await pressButton("Retry")

    expect(await screen.findByText("Maria Soto")).toBeOnTheScreen()
  })

  test("is not offered to a field user", async () => {
    await renderApp({ role: "field", url: "/more" })

    await screen.findByRole("button", { name: /Subscription/ })

    expect(screen.queryByText("Team")).toBeNull()
  })
})

describe("an invitation", () => {
  test("is listed with its role after it is sent", async () => {
    await renderTeam()

    await submitInvitation(" Luis@Crew.example ")
    await pressButton("Done")

    expect(await screen.findByRole("button", { name: /luis@crew.example/ })).toHaveTextContent(
      /Reviewer/,
    )
  })

  test("offers its link to share when the email fails", async () => {
    const { server, services } = await renderTeam()
    server.handle("POST /api/invitations", () => ({
      invitation: buildInvitation(),
      url: INVITATION_URL,
      isMailSent: false,
    }))
    await submitInvitation()
    await screen.findByText("The email didn’t go out")

    await pressButton("Share link")

    await waitFor(() =>
      expect(services.sharing.texts).toEqual([expect.stringContaining(INVITATION_URL)]),
    )
  })

  test("keeps the typed email when the server refuses it", async () => {
    const { server } = await renderTeam()
    server.handle("POST /api/invitations", () =>
      createProblem(409, "already_member", "Already a member."),
    )

    await submitInvitation()

    expect(await screen.findByText("Already a member.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("luis@crew.example")
  })

  test("can be resent after it expired", async () => {
    await renderTeam({ invitations: [buildInvitation({ isExpired: true })] })

    await pressButton(/Expired/)
    await pressButton(/Resend invitation/)

    expect(await screen.findByText("Invitation sent")).toBeOnTheScreen()
  })

  test("leaves the list when it is revoked", async () => {
    await renderTeam({ invitations: [buildInvitation()] })

    await pressButton(/luis@crew.example/)
    await pressButton(/Revoke invitation/)
    await pressButton("Revoke")

    expect(await screen.findByText("Just you so far")).toBeOnTheScreen()
  })
})

describe("a member", () => {
  test("gets a new role after a confirmation", async () => {
    const { server } = await renderTeam()

    await pressButton(/Maria Soto/)
    await pressControl("radio", "Admin")
    await pressButton("Change role")

    await waitFor(() =>
      expect(server.listRequests("PATCH /api/members/:id")).toMatchObject([
        { params: { id: maria.id }, body: { role: "admin" } },
      ]),
    )
  })

  test("keeps their texting permission when the change fails", async () => {
    const { server } = await renderTeam()
    server.handle("PATCH /api/members/:id", () =>
      createProblem(500, "internal_error", "Server failed."),
    )

    await pressButton(/Maria Soto/)
    await pressControl("switch", "Can send texts")

    await screen.findByText("Server failed.")
    await waitFor(() =>
      expect(screen.getByRole("switch", { name: "Can send texts" })).not.toBeChecked(),
    )
  })

  test("leaves the list when they are removed", async () => {
    await renderTeam()

    await pressButton(/Maria Soto/)
    await pressButton(/Remove from team/)
    await pressButton("Remove")

    expect(await screen.findByText("Just you so far")).toBeOnTheScreen()
  })

  test("who is the only admin can neither change role nor leave", async () => {
    await renderTeam()

    await pressButton(/\(you\)/)

    expect(await screen.findByRole("radio", { name: "Field user" })).toBeDisabled()
    expect(screen.queryByText("Leave the company")).toBeNull()
  })
})
