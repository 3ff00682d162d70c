import type { Schemas } from "../../api/types"
import type { DetailStatus } from "../records/partial-detail-notice"

/** What each tab of the Lead Workspace receives. A tab fills the body and scrolls by itself. */
export type LeadTabProps = { lead: Schemas["LeadDetail"]; status: DetailStatus }
