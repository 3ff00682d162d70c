import type { RemoteFile, SharingService, TextFile } from "../../src/services/sharing-types"

export class FakeSharingService implements SharingService {
  remoteFiles: RemoteFile[] = []
  textFiles: TextFile[] = []
  texts: string[] = []

  shareRemoteFile = async (file: RemoteFile) => {
    this.remoteFiles.push(file)
  }

  shareTextFile = async (file: TextFile) => {
    this.textFiles.push(file)
  }

  shareText = async (text: string) => {
    this.texts.push(text)
    return "shared" as const
  }
}
