import type { Me, Schemas } from "../../src/api/types"
import type { SyncServices } from "../../src/services/sync-types"
import { createSession, type Session } from "../../src/session/session"
import { applyOverlays } from "../../src/sync/cache/overlay-index"
import { leadEntity } from "../../src/sync/entities/lead"
import type { OperationInput } from "../../src/sync/operations/define"
import { addCleanup } from "../cleanup"
import { FakeDevice } from "../fakes/fake-device"
import { createPickedPhoto } from "../fakes/fake-photo-picker"
import { waitUntil } from "../wait"
import { createLeadServer } from "./lead-server"
import { addNote, definitions, uploadPhoto } from "./operations"

/** The app without its screens: a session and its sync engine on a fake device. */
export class TestClient {
  session: Session

  constructor(
    readonly server = createLeadServer(),
    readonly device = new FakeDevice(),
    private readonly services: SyncServices = device.createServices(),
  ) {
    this.session = createSession(services, definitions)
    addCleanup(() => this.session.stop())
  }

  get status() {
    return this.session.state.get().status
  }

  get engine() {
    const state = this.session.state.get()
    if (state.status !== "signedIn") throw new Error(`Session status is "${state.status}"`)
    return state.engine
  }

  get operations() {
    return this.engine.outbox.operations.get()
  }

  async signIn(account: Me = this.server.me) {
    await this.session.signIn(this.server.issueToken(account))
    await this.engine.syncNow()
  }

  /** Drops everything in memory, as when the system kills the app. */
  async restart() {
    this.engine.stop()
    this.session.stop()
    this.session = createSession(this.services, definitions)
    await this.session.restore()
    await waitUntil(() => this.engine.feedState.get().isCacheLoaded)
  }

  async openSecondTab() {
    const keyValueStore = this.device.keyValueStore.openTab()
    const tab = new TestClient(this.server, this.device, { ...this.services, keyValueStore })
    await tab.session.restore()
    return tab
  }

  setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline
    this.device.setConnected(isOnline)
  }

  enqueue(...inputs: OperationInput[]) {
    return this.engine.outbox.enqueue(inputs)
  }

  waitUntilEmpty() {
    return waitUntil(() => this.operations.length === 0)
  }

  async waitForRejection() {
    await waitUntil(() => this.operations.some(({ rejection }) => rejection))
    return this.operations.filter(({ rejection }) => rejection)[0]
  }

  /** The notes that a screen would show after a restart: the stored detail with its overlays. */
  async listVisibleNotes(leadId: string) {
    const { queries, records } = this.engine
    const id = records.resolveId(leadId)
    const stored = (await queries.readStored(`lead:${id}`)) as Schemas["LeadDetail"] | null
    const summary = this.engine.getSummary("lead", id)
    const overlays = records.getOverlays({ layer: "detail", entityType: "lead", id })
    const lead = applyOverlays(
      overlays,
      summary && leadEntity.buildDetail(summary, stored ?? undefined),
    )
    return (lead as Schemas["LeadDetail"]).activities.map(({ body }) => body)
  }
}

/** Returns a signed-in client that has synced the leads "a" and "b". */
export async function startClient({ isOnline = true } = {}) {
  const client = new TestClient()
  await client.signIn()
  if (!isOnline) client.setOnline(false)
  return client
}

export function buildNote(leadId: string, body: string, definition = addNote) {
  return definition.build({ id: `note:${body}`, leadId, body })
}

export function buildUpload(leadId: string, id = "photo") {
  return uploadPhoto.build({ id, leadId }, createPickedPhoto())
}
