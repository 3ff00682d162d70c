export const propertyErrors = {
  address_taken: { status: 409, message: "Another property already has this address." },
} as const
