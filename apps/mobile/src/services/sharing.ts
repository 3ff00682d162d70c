import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import type { SharingService } from "./sharing-types"
import { trackSystemScreen, waitForAppTouch } from "./system-screen"

// The receiving app may read the file after shareAsync resolves, so the next share deletes it.
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "shared")
  if (directory.exists) directory.delete()
  directory.create()
  // expo-file-system leaves brackets and "^" unescaped in the URI, and Android then refuses it.
  return new File(directory, fileName.replace(/[/\\:*?"<>|#%[\]^]/g, "-"))
}

export const sharingService: SharingService = {
  async shareRemoteFile({ url, fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, prepareSharedFile(fileName))
    await trackSystemScreen(() => shareAsync(file.uri, { mimeType, dialogTitle: fileName }))
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = prepareSharedFile(fileName)
    file.write(text)
    await trackSystemScreen(() => shareAsync(file.uri, { mimeType, dialogTitle: fileName }))
  },

  async shareText(text) {
    // On iOS, Share.share never settles when the user picks an app and then cancels in it.
    await trackSystemScreen(() => Promise.race([Share.share({ message: text }), waitForAppTouch()]))
    return "shared"
  },
}
