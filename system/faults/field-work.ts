import { randomUUID } from "node:crypto"

import type { SyncEngine } from "../../apps/mobile/src/sync/engine"
import { logVisit } from "../../apps/mobile/src/sync/operations/canvassing"
import type { OperationInput } from "../../apps/mobile/src/sync/operations/define"
import { createInspection } from "../../apps/mobile/src/sync/operations/inspection"
import { addLeadActivity, createLead, updateLead } from "../../apps/mobile/src/sync/operations/lead"
import { createProperty } from "../../apps/mobile/src/sync/operations/property"
import { addQaEdits, createQaRecord } from "../../apps/mobile/src/sync/operations/qa"
import type { Random } from "./random"

/** An operation, and the row that it must leave on the server. */
export type Work = { operation: OperationInput; expectedRow?: { table: string; id: string } }

type WorkOptions = { engine: SyncEngine; random: Random; poolSize: number; clockOffsetMs: number }

// Phones and addresses come from a small pool, so that devices collide and records merge.
const pickPhone = ({ random, poolSize }: WorkOptions) =>
  String(6_105_000_000 + random.nextInteger(poolSize))
const pickLeadId = ({ engine, random }: WorkOptions) =>
  random.pickItem(engine.getSummaries("lead").slice(0, 20))?.id
const pickPropertyId = ({ engine, random }: WorkOptions) =>
  random.pickItem(engine.getSummaries("property").slice(0, 20))?.id

function addLead(options: WorkOptions): Work {
  const id = randomUUID()
  const operation = createLead.build({
    id,
    source: "phone",
    name: `Lead ${id}`,
    phone: pickPhone(options),
    propertyId: pickPropertyId(options),
  })
  return { operation, expectedRow: { table: "leads", id } }
}

function addProperty({ random, poolSize }: WorkOptions): Work {
  const id = randomUUID()
  const operation = createProperty.build({
    id,
    address: `${1 + random.nextInteger(poolSize)} Orchard Lane, Media, PA 19063`,
  })
  return { operation, expectedRow: { table: "properties", id } }
}

function addNote(options: WorkOptions): Work | undefined {
  const id = randomUUID()
  const leadId = pickLeadId(options)
  if (!leadId) return undefined
  return {
    operation: addLeadActivity.build({ id, leadId, kind: "note", body: id }),
    expectedRow: { table: "activities", id },
  }
}

/** A new phone often belongs to another lead, which makes the server reject the edit. */
function editLead(options: WorkOptions): Work | undefined {
  const id = pickLeadId(options)
  if (!id) return undefined
  const changes = options.random.hasChance(0.1)
    ? { phone: pickPhone(options) }
    : { workRequest: `Request ${randomUUID()}` }
  return { operation: updateLead.build({ id, changes }) }
}

function addVisit(options: WorkOptions): Work | undefined {
  const id = randomUUID()
  const propertyId = pickPropertyId(options)
  if (!propertyId) return undefined
  const outcome = options.random.hasChance(0.5) ? "noAnswer" : "interested"
  return {
    operation: logVisit.build({ id, propertyId, outcome, note: "" }),
    expectedRow: { table: "canvass_visits", id },
  }
}

function addInspection(options: WorkOptions): Work | undefined {
  const id = randomUUID()
  const propertyId = pickPropertyId(options)
  if (!propertyId) return undefined
  return {
    operation: createInspection.build({ inspectionId: id, propertyId }),
    expectedRow: { table: "inspections", id },
  }
}

function addQaRecord(options: WorkOptions): Work | undefined {
  const id = randomUUID()
  const propertyId = pickPropertyId(options)
  if (!propertyId) return undefined
  const operation = createQaRecord.build({
    recordId: id,
    propertyId,
    address: "",
    projectName: "Parapet",
    jobType: null,
    templateVersion: 1,
  })
  return { operation, expectedRow: { table: "qa_records", id } }
}

function answerQaItem(options: WorkOptions): Work | undefined {
  const { engine, random, clockOffsetMs } = options
  const recordId = random.pickItem(engine.getSummaries("qaRecord"))?.id
  if (!recordId || random.hasChance(0.02)) return addQaRecord(options)
  const edit = {
    id: randomUUID(),
    itemCode: `I-${1 + random.nextInteger(46)}`,
    change: { field: "result", value: random.hasChance(0.8) ? "pass" : "fail" } as const,
    replacedEditId: null,
    editedAt: new Date(Date.now() + clockOffsetMs).toISOString(),
  }
  return {
    operation: addQaEdits.build({ recordId, edits: [edit] }),
    expectedRow: { table: "qa_edits", id: edit.id },
  }
}

const WORK_KINDS = [
  addLead,
  addProperty,
  addNote,
  addNote,
  editLead,
  editLead,
  addVisit,
  addInspection,
  answerQaItem,
  answerQaItem,
]

export function pickWork(options: WorkOptions): Work {
  return options.random.pickItem(WORK_KINDS)?.(options) ?? addLead(options)
}
