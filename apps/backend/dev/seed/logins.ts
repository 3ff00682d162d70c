import type { Role } from "@wythe/domain/accounts"
import { hashPassword } from "better-auth/crypto"

import { signSessionToken } from "../../src/auth/authenticate"
import { insertUser } from "../../src/auth/service"
import type { Member } from "../../src/db/company-context"
import type { Dependencies } from "../../src/dependencies"

export const DEV_PASSWORD = "wythe-dev-password"

const NAME_BY_ROLE: Record<Role, string> = {
  admin: "Dan Kowalski",
  field: "Maria Ortiz",
  reviewer: "Grace Lindqvist",
}

// Hashing takes 100 ms, and every test login has the same password.
const passwordHash = hashPassword(DEV_PASSWORD)

export type Login = {
  member: Member
  userId: string
  email: string
  password: string
  token: string
}

/** Adds a member with an open session. */
export async function createLogin(
  { auth, config, database }: Dependencies,
  companyId: string,
  role: Role,
  email: string,
): Promise<Login> {
  const user = {
    companyId,
    role,
    email,
    name: NAME_BY_ROLE[role],
    canSendTexts: role !== "reviewer",
  }
  const member = await database.transaction(async (transaction) =>
    insertUser(transaction, user, await passwordHash),
  )
  const session = await (await auth.$context).internalAdapter.createSession(member.id)
  const token = `${session.token}.${signSessionToken(session.token, config.APP_SECRET)}`
  return { member, userId: member.id, email, password: DEV_PASSWORD, token }
}
