export const attachmentErrors = {
  signature_invalid: {
    status: 403,
    message: "This link has expired or is not valid. Open the file again from Wythe.",
  },
  attachment_id_taken: {
    status: 409,
    message: "Another file was already saved under this id. Add the file again.",
  },
  attachment_too_large: {
    status: 413,
    message: "This file is too large. A file can be up to 50 MB.",
  },
  attachment_type_unsupported: { status: 415, message: "This type of file can't be attached." },
  range_not_satisfiable: { status: 416, message: "The requested range is outside the file." },
  attachment_empty: { status: 422, message: "This file is empty. Choose the file again." },
  heic_unsupported: { status: 422, message: "This is a HEIC photo. Save it as a JPEG first." },
  photo_too_large: { status: 422, message: "A photo can be up to 110 megapixels." },
  photo_unreadable: { status: 422, message: "This photo is damaged. Take it again." },
  storage_full: {
    status: 507,
    message: "The server is out of storage space, so this file was not saved. Tell your admin.",
  },
} as const
