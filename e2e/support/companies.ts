import { createDevConsoleClient } from "./api-client"

export type Role = "admin" | "field" | "reviewer"
export type Seed = "empty" | "sample" | "usual" | "large"
export type Login = { userId: string; email: string; password: string; token: string }
export type Company = { companyId: string; logins: Record<Role, Login> }

export function createCompany(seed: Seed): Promise<Company> {
  return createDevConsoleClient().post<Company>("/companies", { seed })
}
