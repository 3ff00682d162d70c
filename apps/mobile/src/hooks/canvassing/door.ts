import type { Schemas } from "../../api/types"

/** An address to knock at. `property` is absent until something is saved there. */
export type Door = { address: string; property: Schemas["PropertySummary"] | undefined }
