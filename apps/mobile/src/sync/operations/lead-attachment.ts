import type { Schemas } from "../../api/types"
import { defineOperation, defineUpload, overlayDetail, type Overlay } from "./define"

type Attachment = Schemas["Attachment"]
type AttachmentTarget = { id: string; leadId: string; fileName: string }

const ICONS: Record<Attachment["kind"], string> = {
  photo: "image",
  document: "file-text",
  audio: "mic",
}

function overlayAttachments(
  leadId: string,
  apply: (attachments: Attachment[]) => Attachment[],
): Overlay {
  return overlayDetail(
    "lead",
    leadId,
    (lead) => lead && { ...lead, attachments: apply(lead.attachments) },
  )
}

export const uploadLeadAttachment = defineUpload<
  AttachmentTarget & Pick<Attachment, "kind" | "mimeType" | "byteCount">
>({
  type: "lead.uploadAttachment",
  getRecord: ({ leadId }) => ({ entityType: "lead", id: leadId }),
  getFields: ({ id, leadId, fileName }) => ({ id, ownerType: "lead", ownerId: leadId, fileName }),
  listOverlays: ({ leadId, ...file }, { editedAt, author }) => {
    const attachment: Attachment = {
      ...file,
      ownerType: "lead",
      ownerId: leadId,
      groupId: null,
      storageKey: "",
      width: null,
      height: null,
      createdBy: author.id,
      createdByName: author.name,
      createdAt: editedAt,
    }
    return [
      overlayAttachments(leadId, (attachments) =>
        attachments.some(({ id }) => id === file.id) ? attachments : [...attachments, attachment],
      ),
    ]
  },
  describe: ({ fileName, kind }) => ({ title: `Attachment · ${fileName}`, icon: ICONS[kind] }),
})

export const deleteLeadAttachment = defineOperation<AttachmentTarget>({
  type: "lead.deleteAttachment",
  getRecord: ({ leadId }) => ({ entityType: "lead", id: leadId }),
  getSubjectId: ({ id }) => id,
  send: (api, { id }) => api.DELETE("/api/attachments/{id}", { params: { path: { id } } }),
  listOverlays: ({ id, leadId }) => [
    overlayAttachments(leadId, (attachments) =>
      attachments.filter((attachment) => attachment.id !== id),
    ),
  ],
  describe: ({ fileName }) => ({ title: `Remove · ${fileName}`, icon: "trash-2" }),
})
