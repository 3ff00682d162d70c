import { type Role, ROLES } from "@wythe/domain/accounts"
import type { z } from "zod"

import { type Account, authenticateRequest, requireMember } from "../auth/authenticate"
import { type Member, type MemberContext, runAsMember } from "../db/company-context"
import { runIdempotently } from "./idempotency"
import { readReplayHeaders } from "./replay-headers"
import { readRouteInput, type Route, type RouteContract, type RouteInput } from "./route"
import type { emptySchema } from "./schemas"

export const ADMIN_ROLES: readonly Role[] = ["admin"]
export const FIELD_ROLES: readonly Role[] = ["admin", "field"]
export const ALL_ROLES: readonly Role[] = ROLES

type Empty = typeof emptySchema
type ResultOf<Schema extends z.ZodType> = Promise<z.input<Schema>>

export type MemberRequest = {
  user: Member
  runRead: <Result>(work: (context: MemberContext) => Promise<Result>) => Promise<Result>
  /**
   * Runs `work` at most once per Idempotency-Key, and returns its stored JSON result on a replay.
   * `fileFingerprint` identifies uploaded content, which the parsed body does not cover.
   */
  runWrite: <Result>(
    work: (context: MemberContext) => Promise<Result>,
    fileFingerprint?: string,
  ) => Promise<Result>
}

/** A member's route whose handler opens its own transactions, because it also waits or streams. */
export function defineStreamingRoute<
  Result extends z.ZodType,
  Params extends z.ZodObject = Empty,
  Query extends z.ZodObject = Empty,
  Body extends z.ZodType = Empty,
>(
  definition: RouteContract<Params, Query, Body, Result> & {
    roles: readonly Role[]
    handle: (member: MemberRequest, input: RouteInput<Params, Query, Body>) => ResultOf<Result>
  },
): Route {
  return {
    ...definition,
    async serve(request, response, dependencies) {
      const account = await authenticateRequest(request, dependencies)
      const { idempotencyKey, occurredAt } = readReplayHeaders(request, account.id)
      const user = requireMember(account, definition.roles)
      const input = await readRouteInput(definition, request, response, dependencies)

      const member: MemberRequest = {
        user,
        runRead: (work) => runAsMember(dependencies.database, user, work),
        runWrite: (work, fileFingerprint) =>
          runAsMember(dependencies.database, user, (context) => {
            const payload = [
              user.id,
              request.method,
              request.originalUrl,
              input.body,
              fileFingerprint,
            ]
            return runIdempotently(context, idempotencyKey, payload, () =>
              work({ ...context, occurredAt }),
            )
          }),
      }
      const result = await definition.handle(member, input)
      if (idempotencyKey && !response.headersSent) response.set("Idempotency-Key", idempotencyKey)
      return result
    },
  }
}

/** A member's route that runs in one transaction. Any method but GET honors Idempotency-Key. */
export function defineRoute<
  Result extends z.ZodType,
  Params extends z.ZodObject = Empty,
  Query extends z.ZodObject = Empty,
  Body extends z.ZodType = Empty,
>(
  definition: RouteContract<Params, Query, Body, Result> & {
    roles: readonly Role[]
    handle: (context: MemberContext, input: RouteInput<Params, Query, Body>) => ResultOf<Result>
  },
): Route {
  return defineStreamingRoute<Result, Params, Query, Body>({
    ...definition,
    handle(member, input) {
      const runTransaction = definition.method === "get" ? member.runRead : member.runWrite
      return runTransaction((context) => definition.handle(context, input))
    },
  })
}

/** A route for any signed-in account, with or without a company. */
export function defineAccountRoute<
  Result extends z.ZodType,
  Params extends z.ZodObject = Empty,
  Query extends z.ZodObject = Empty,
  Body extends z.ZodType = Empty,
>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle: (account: Account, input: RouteInput<Params, Query, Body>) => ResultOf<Result>
  },
): Route {
  return {
    ...definition,
    roles: "account",
    async serve(request, response, dependencies) {
      const account = await authenticateRequest(request, dependencies)
      return definition.handle(
        account,
        await readRouteInput(definition, request, response, dependencies),
      )
    },
  }
}

/** A route without a session. It takes the company from a link, a line or a signature. */
export function definePublicRoute<
  Result extends z.ZodType,
  Params extends z.ZodObject = Empty,
  Query extends z.ZodObject = Empty,
  Body extends z.ZodType = Empty,
>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle: (input: RouteInput<Params, Query, Body>) => ResultOf<Result>
  },
): Route {
  return {
    ...definition,
    roles: "public",
    serve: async (request, response, dependencies) =>
      definition.handle(await readRouteInput(definition, request, response, dependencies)),
  }
}
