import AsyncStorage from "@react-native-async-storage/async-storage"
import { File } from "expo-file-system"
import * as ImagePicker from "expo-image-picker"

import type { PhotoPicker } from "./photo-picker-types"
import type { PickedFile } from "./picked-file"
import { trackSystemScreen } from "./system-screen"

const TARGET_ID_KEY = "photo-picker/target-id"

// Both settings turn HEIC into JPEG: iOS transcodes for the compatible representation, and Android
// re-encodes at any quality below 1.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 0.9,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
}

// Android reports the type, size and name of the source image, not of the file that it re-encoded.
function convertAsset(asset: ImagePicker.ImagePickerAsset): PickedFile {
  const file = new File(asset.uri)
  return {
    uri: asset.uri,
    fileName: asset.fileName?.replace(/(\.[^.]+)?$/, file.extension) ?? file.name,
    mimeType: file.type,
    byteCount: file.size,
  }
}

function listPickedFiles(result: ImagePicker.ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(convertAsset)
}

export const photoPicker: PhotoPicker = {
  async takePhoto({ targetId }) {
    const permission = await ImagePicker.requestCameraPermissionsAsync()
    if (!permission.granted) return { status: "denied" }

    await AsyncStorage.setItem(TARGET_ID_KEY, targetId)
    const result = await trackSystemScreen(() => ImagePicker.launchCameraAsync(PICKER_OPTIONS))
    return { status: "granted", files: listPickedFiles(result) }
  },

  async pickPhotos({ targetId, selectionLimit }) {
    await AsyncStorage.setItem(TARGET_ID_KEY, targetId)
    const result = await trackSystemScreen(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit !== 1,
        orderedSelection: true,
        selectionLimit: selectionLimit ?? 0,
      }),
    )
    return listPickedFiles(result)
  },

  async recoverPhotos(targetId) {
    if ((await AsyncStorage.getItem(TARGET_ID_KEY)) !== targetId) return []

    const result = await ImagePicker.getPendingResultAsync()
    if (result === null) return []
    if ("code" in result) throw new Error(`getPendingResultAsync failed with code ${result.code}`)
    return listPickedFiles(result)
  },
}
