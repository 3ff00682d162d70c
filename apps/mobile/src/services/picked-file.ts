/** A file that the user chose. The system may purge it, so it is copied before it is queued. */
export type PickedFile = {
  /** A `file:` URI on a phone; a `blob:` URL on the web. */
  uri: string
  fileName: string
  mimeType: string
  byteCount: number
}
