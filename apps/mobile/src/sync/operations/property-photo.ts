import type { Schemas } from "../../api/types"
import { describeProperty } from "./canvassing"
import { defineOperation, defineUpload, type Overlay, overlayDetail, upsertById } from "./define"

type Attachment = Schemas["Attachment"]
type PhotoPayload = { id: string; propertyId: string }

function overlayPhotos(
  propertyId: string,
  apply: (attachments: Attachment[]) => Attachment[],
): Overlay {
  return overlayDetail(
    "property",
    propertyId,
    (property) => property && { ...property, attachments: apply(property.attachments) },
  )
}

export const uploadPropertyPhoto = defineUpload<PhotoPayload>({
  type: "property.uploadPhoto",
  getRecord: ({ propertyId }) => ({ entityType: "property", id: propertyId }),
  getFields: ({ id, propertyId }) => ({ id, ownerType: "property", ownerId: propertyId }),
  listOverlays: ({ id, propertyId }, { editedAt, author }) => {
    // The server measures the file. Until then, screens show it from the outbox by its id alone.
    const photo: Attachment = {
      id,
      ownerType: "property",
      ownerId: propertyId,
      groupId: null,
      kind: "photo",
      fileName: "",
      mimeType: "",
      byteCount: 0,
      storageKey: "",
      width: null,
      height: null,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
    }
    return [overlayPhotos(propertyId, (photos) => upsertById(photos, photo))]
  },
  describe: ({ propertyId }, reader) => ({
    title: describeProperty("Photo", propertyId, reader),
    icon: "image",
  }),
})

export const deletePropertyPhoto = defineOperation<PhotoPayload>({
  type: "property.deletePhoto",
  getRecord: ({ propertyId }) => ({ entityType: "property", id: propertyId }),
  getSubjectId: ({ id }) => id,
  send: (api, { id }) => api.DELETE("/api/attachments/{id}", { params: { path: { id } } }),
  listOverlays: ({ id, propertyId }) => [
    overlayPhotos(propertyId, (photos) => photos.filter((photo) => photo.id !== id)),
  ],
  describe: ({ propertyId }, reader) => ({
    title: describeProperty("Remove photo", propertyId, reader),
    icon: "trash-2",
  }),
})

export const propertyPhotoOperations = [uploadPropertyPhoto, deletePropertyPhoto]
