export const scanErrors = {
  scan_submitted: {
    status: 422,
    message:
      "This scan was submitted, so its photos and sections can't change. Start a new scan to add this.",
  },
  scan_not_analyzed: { status: 422, message: "This scan has no result to review yet." },
  scan_finished: {
    status: 422,
    message: "This scan's report is finished and can't change. Start a new scan to record this.",
  },
  scan_incomplete: { status: 422, message: "This scan is not ready." },
  scan_limit_reached: { status: 422, message: "This scan is full. Start another one." },
  scan_section_name_taken: {
    status: 409,
    message: "This scan already has a section of that name.",
  },
  scan_section_missing: {
    status: 422,
    message: "This section is not part of the scan, or it was removed. Choose another section.",
  },
  scan_photo_not_in_section: {
    status: 422,
    message: "A finding can cite only the photos of its own section.",
  },
} as const
