export const reportErrors = {
  report_id_taken: { status: 409, message: "Another report already has this id. Try again." },
  inspection_locked: {
    status: 422,
    message:
      "This inspection is complete and its report can't change. Start a new inspection to record this.",
  },
  inspection_incomplete: { status: 422, message: "This inspection is not ready to complete." },
  inspection_limit_reached: { status: 422, message: "This inspection is full. Start another one." },
} as const
