import type { PDFDocument } from "pdf-lib"

import { type Block, createRow, createRule, createSpacer } from "./blocks"
import type { Fonts } from "./fonts"
import { createImage, embedJpeg } from "./photos"
import { createText } from "./text"
import { CONTENT_WIDTH, TEXT_STYLES } from "./theme"

/** A company's details as printed. An empty string is left out. */
export type Letterhead = {
  name: string
  phone: string
  email: string
  address: string
  licenseNumber: string
  logoJpeg: Uint8Array | null
}

const CONTACT_WIDTH = 200
const LOGO_MAX_WIDTH = 120
const LOGO_MAX_HEIGHT = 48
const GAP = 12

export async function createLetterhead(
  document: PDFDocument,
  fonts: Fonts,
  { name, phone, email, address, licenseNumber, logoJpeg }: Letterhead,
): Promise<Block[]> {
  const logo =
    logoJpeg && createImage(await embedJpeg(document, logoJpeg), LOGO_MAX_WIDTH, LOGO_MAX_HEIGHT)
  const nameLeft = logo ? logo.width + GAP : 0
  const nameWidth = CONTENT_WIDTH - CONTACT_WIDTH - GAP - nameLeft
  const nameBlocks = [
    ...createText(fonts, name, TEXT_STYLES.heading, nameWidth),
    ...createText(
      fonts,
      licenseNumber && `License ${licenseNumber}`,
      TEXT_STYLES.secondary,
      nameWidth,
    ),
  ]
  const contactBlocks = [phone, email, address].flatMap((text) =>
    createText(fonts, text, { ...TEXT_STYLES.secondary, align: "right" }, CONTACT_WIDTH),
  )
  const columns = [
    { left: 0, blocks: logo ? [logo] : [] },
    { left: nameLeft, blocks: nameBlocks },
    { left: CONTENT_WIDTH - CONTACT_WIDTH, blocks: contactBlocks },
  ]
  return [createRow(columns, "middle"), createSpacer(14), createRule(CONTENT_WIDTH)]
}
