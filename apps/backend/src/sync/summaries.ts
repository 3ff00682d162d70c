import type { MemberContext } from "../db/company-context"
import { listLeadsById } from "../leads/read-service"
import { listPropertiesById } from "../properties/service"
import { listQaRecordsById } from "../qa/summaries"
import { listScansById } from "../scans/summaries"
import type { Change, EntityType } from "./record-changes"
import type { ChangePage } from "./schemas"

/** Reads the list summaries of `changes`. A record that is deleted or hidden from the user is left out. */
export async function readSummaries(
  context: MemberContext,
  changes: Change[],
): Promise<ChangePage["summaries"]> {
  async function readList<Summary>(
    entityType: EntityType,
    listById: (context: MemberContext, ids: string[]) => Promise<Summary[]>,
  ): Promise<Summary[]> {
    const ids = changes
      .filter((change) => change.entityType === entityType)
      .map((change) => change.id)
    return ids.length > 0 ? listById(context, ids) : []
  }
  return {
    lead: await readList("lead", listLeadsById),
    property: await readList("property", listPropertiesById),
    scan: await readList("scan", listScansById),
    qaRecord: await readList("qaRecord", listQaRecordsById),
  }
}
