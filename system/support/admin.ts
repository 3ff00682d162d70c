import { ApiClient } from "../../e2e/support/api-client"
import type { ServerProcess } from "./server-process"

export const ADMIN_LOGIN = { email: "owner@system.example", password: "a long system password" }

export function createApi(server: ServerProcess, token?: string) {
  return new ApiClient(`${server.url}/api`, token)
}

/** Creates a company as an operator does, and returns its admin's session token. */
export async function createAdmin(server: ServerProcess): Promise<string> {
  const { invitationUrl } = JSON.parse(
    await server.runCli(
      "create-company",
      "--name",
      "Keystone Masonry",
      "--admin-email",
      ADMIN_LOGIN.email,
    ),
  )
  const invitationToken = new URL(invitationUrl).searchParams.get("token")
  const { token } = await createApi(server).post("/invitations/accept", {
    token: invitationToken,
    name: "Dan Kowalski",
    password: ADMIN_LOGIN.password,
  })
  return token
}

export async function signInAsAdmin(server: ServerProcess): Promise<string> {
  return (await createApi(server).post("/auth/sign-in", ADMIN_LOGIN)).token
}
