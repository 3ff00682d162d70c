import { QueryClient } from "@tanstack/query-core"

import type { Uploader } from "../../apps/mobile/src/services/sync-types"
import type { Account } from "../../apps/mobile/src/sync/account"
import { startSyncEngine } from "../../apps/mobile/src/sync/engine"
import type { FakeDevice } from "../../apps/mobile/test/fakes/fake-device"

/** Starts the app's sync engine on `device`, whose files hold one byte per character. */
export function launchApp(device: FakeDevice, account: Account, token: string) {
  const upload: Uploader["upload"] = async ({ url, headers, fields, file, signal }) => {
    const body = new FormData()
    for (const [name, value] of Object.entries(fields)) body.append(name, value)
    body.append("file", new Blob([Buffer.from(device.readFile(file.uri), "latin1")]), file.fileName)
    const response = await fetch(url, { method: "POST", headers, body, signal })
    return { status: response.status, headers: response.headers, body: await response.text() }
  }
  return startSyncEngine({
    services: { ...device.createServices(), uploader: { upload } },
    account,
    token,
    queryClient: new QueryClient(),
    onProblem: () => undefined,
    onCompanyChange: () => undefined,
  })
}
