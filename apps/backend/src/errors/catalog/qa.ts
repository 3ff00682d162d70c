export const qaErrors = {
  qa_revision_stale: {
    status: 409,
    message: "This QA record has just changed. Look it over, then try again.",
  },
  qa_record_closed: {
    status: 422,
    message: "This QA record is closed. Reopen it to make this change.",
  },
  qa_close_blocked: { status: 422, message: "This QA record is not ready to close." },
  qa_changes_unconfirmed: {
    status: 422,
    message: "This QA record changed after it was approved. Confirm the changes to close it.",
  },
  qa_evidence_locked: {
    status: 422,
    message: "This is part of the record's evidence, so it can't be deleted.",
  },
  qa_limit_reached: { status: 422, message: "This QA record is full." },
} as const
