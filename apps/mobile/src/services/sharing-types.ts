type FileDescription = { fileName: string; mimeType: string }

/** `url` is absolute and needs no token, as a signed URL does. */
export type RemoteFile = FileDescription & { url: string }

export type TextFile = FileDescription & { text: string }

/** Files go to the share sheet on a phone, and are downloaded on the web. */
export type SharingService = {
  shareRemoteFile: (file: RemoteFile) => Promise<void>
  shareTextFile: (file: TextFile) => Promise<void>
  /** Resolves to "copied" in a browser without a share sheet, where the text goes to the clipboard. */
  shareText: (text: string) => Promise<"shared" | "copied">
}
