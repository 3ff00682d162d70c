import type { DocumentPicker } from "../../src/services/document-picker"
import type { PickedFile } from "../../src/services/picked-file"

export class FakeDocumentPicker implements DocumentPicker {
  /** What the next call returns. Empty means that the user cancels. */
  nextFiles: PickedFile[] = []

  pickDocuments = async () => this.nextFiles.splice(0)
}
