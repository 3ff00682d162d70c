import { getDocumentAsync } from "expo-document-picker"

import { documentPicker } from "./document-picker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

test("returns no files when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await documentPicker.pickDocuments({ mimeTypes: ["text/csv"] })).toEqual([])
})

test("gives a file of unknown type the generic MIME type", async () => {
  const asset = { uri: "file:///cache/leads", name: "leads", size: 12, mimeType: "" }
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] })

  expect(await documentPicker.pickDocuments({ mimeTypes: ["*/*"] })).toEqual([
    { uri: asset.uri, fileName: "leads", byteCount: 12, mimeType: "application/octet-stream" },
  ])
})
