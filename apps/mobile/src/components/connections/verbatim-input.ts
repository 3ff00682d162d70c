/** TextInput props for an address, id or key, which the keyboard must not correct or fill. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
} as const
