import { z } from "zod"

import { ADMIN_ROLES, defineRoute, FIELD_ROLES } from "../http/define-route"
import type { Route } from "../http/route"
import { getQuoteFormPath, rotateQuoteLink } from "./link-service"

const quoteLinkSchema = z.object({ url: z.string() }).meta({ id: "QuoteLink" })

export const quoteFormRoutes: Route[] = [
  defineRoute({
    method: "get",
    path: "/quote-link",
    summary: "Get the address of the company's public quote-request form",
    roles: FIELD_ROLES,
    response: quoteLinkSchema,
    handle: async (context, { dependencies }) => ({
      url: dependencies.config.PUBLIC_URL + (await getQuoteFormPath(context)),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/quote-link/rotate",
    summary: "Replace the quote-request link, so that the previous one stops working",
    roles: ADMIN_ROLES,
    response: quoteLinkSchema,
    handle: async (context, { dependencies }) => ({
      url: dependencies.config.PUBLIC_URL + (await rotateQuoteLink(context)),
    }),
  }),
]
