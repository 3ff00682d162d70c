import type { Client } from "openapi-fetch"

import type { components, paths } from "./generated-schema"

export type Schemas = components["schemas"]
export type ApiClient = Client<paths>
export type Me = Schemas["Me"]
