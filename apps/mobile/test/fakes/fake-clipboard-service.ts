import type { ClipboardService } from "../../src/services/clipboard"

export class FakeClipboardService implements ClipboardService {
  text = ""

  copyText = async (text: string) => {
    this.text = text
  }

  readText = async () => this.text
}
