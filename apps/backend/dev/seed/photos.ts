import { type StoredFile, storeFile } from "../../src/attachments/files"
import { type PreparedFile, prepareFile } from "../../src/attachments/prepare-file"
import { drawMasonryPicture, type PictureOptions } from "./pictures"
import type { SeedContext } from "./seed-context"

/** Drawing takes a third of a second, so each picture is drawn once for all companies. */
const preparedPhotos = new Map<string, Promise<PreparedFile>>()

async function preparePhoto(options: PictureOptions): Promise<PreparedFile> {
  const fileName = `IMG_${4100 + (options.seed ?? 0)}.jpg`
  return prepareFile({ fileName, content: await drawMasonryPicture(options) })
}

/** Stores a drawn picture for the company. Pass the result to `createAttachment`. */
export async function storeSeedPhoto(
  seed: SeedContext,
  options: PictureOptions,
): Promise<StoredFile> {
  const cacheKey = JSON.stringify(options)
  const preparedPhoto = preparedPhotos.get(cacheKey) ?? preparePhoto(options)
  preparedPhotos.set(cacheKey, preparedPhoto)
  return storeFile(seed.dependencies.storage, seed.companyId, await preparedPhoto)
}
