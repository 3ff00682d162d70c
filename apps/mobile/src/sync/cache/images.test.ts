import { createPickedPhoto } from "../../../test/fakes/fake-photo-picker"
import { createProblem } from "../../../test/stub-server"
import { buildUpload, startClient, type TestClient } from "../../../test/sync/client"

const createImage = () => new Response("jpeg bytes", { headers: { "Content-Type": "image/jpeg" } })

async function startWithImage(download: (signature: string) => Response = createImage) {
  const client = await startClient()
  let signatureCount = 0
  client.server.handle("GET /api/attachments/:id/url", () => ({
    url: `/api/files/photo?signature=${++signatureCount}`,
  }))
  client.server.handle("GET /api/files/:id", ({ query }) => download(query.signature))
  return client
}

async function readImage(client: TestClient, variant: "thumbnail" | "display" = "thumbnail") {
  return client.device.readFile(await client.engine.images.getUri("photo", variant))
}

test("shows a viewed photo offline after a restart", async () => {
  const client = await startWithImage()
  await readImage(client)

  client.setOnline(false)
  await client.restart()

  expect(await readImage(client)).toBe("jpeg bytes")
})

test("shows another cached variant while offline", async () => {
  const client = await startWithImage()
  await readImage(client, "thumbnail")

  client.setOnline(false)

  expect(await readImage(client, "display")).toBe("jpeg bytes")
})

test("signs an expired URL again, without signing out", async () => {
  const client = await startWithImage((signature) =>
    signature === "1" ? createProblem(403, "signature_invalid", "Expired.") : createImage(),
  )

  expect(await readImage(client)).toBe("jpeg bytes")
  expect(client.status).toBe("signedIn")
})

test("does not cache a response that is not an image", async () => {
  const client = await startWithImage(
    () => new Response("<h1>Wi-Fi</h1>", { headers: { "Content-Type": "text/html" } }),
  )

  await expect(readImage(client)).rejects.toThrow("could not be loaded")
  expect(client.device.imageFileStore.files.size).toBe(0)
})

test("does not cache a download that ended early", async () => {
  const headers = { "Content-Type": "image/jpeg", "Content-Length": "1000" }
  const client = await startWithImage(() => new Response("jpeg", { headers }))

  await expect(readImage(client)).rejects.toMatchObject({ kind: "network" })
  expect(client.device.imageFileStore.files.size).toBe(0)
})

test("shows a queued photo from its file", async () => {
  const client = await startClient({ isOnline: false })
  client.device.addFile(createPickedPhoto().uri, "picked bytes")

  await client.enqueue(buildUpload("a"))

  expect(await readImage(client)).toBe("picked bytes")
})

test("shows an uploaded photo offline after its queued file is deleted", async () => {
  const client = await startClient()
  client.device.addFile(createPickedPhoto().uri, "picked bytes")
  await client.enqueue(buildUpload("a"))
  await client.waitUntilEmpty()

  client.setOnline(false)

  expect(client.device.outboxFileStore.files.size).toBe(0)
  expect(await readImage(client)).toBe("picked bytes")
})
