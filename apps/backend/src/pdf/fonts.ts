import { readFile } from "node:fs/promises"
import { createRequire } from "node:module"

import fontkit from "@pdf-lib/fontkit"
import type { PDFDocument, PDFFont } from "pdf-lib"

import type { FontWeight } from "./theme"

export type Font = {
  pdfFont: PDFFont
  /** Returns `text` with a substitute for each character that the font lacks. */
  substituteGlyphs: (text: string) => string
  measureWidth: (text: string, size: number) => number
}
export type Fonts = Record<FontWeight, Font>

const MISSING_GLYPH_SUBSTITUTE = "□"
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu

const { resolve: resolveModulePath } = createRequire(import.meta.url)

async function embedFont(document: PDFDocument, modulePath: string): Promise<Font> {
  // pdf-lib's subsetter drops most of Inter's glyphs, and Inter's contextual alternates would turn
  // "3x4" into "3×4".
  const pdfFont = await document.embedFont(await readFile(resolveModulePath(modulePath)), {
    subset: false,
    features: { calt: false, liga: false },
  })
  const supportedCharacters = new Set(
    pdfFont.getCharacterSet().map((code) => String.fromCodePoint(code)),
  )
  const unitWidths = new Map<string, number>()

  function substituteGlyphs(text: string): string {
    const characters = Array.from(text.normalize("NFC").replace(INVISIBLE_CHARACTERS, ""))
    return characters
      .map((character) =>
        supportedCharacters.has(character) ? character : MISSING_GLYPH_SUBSTITUTE,
      )
      .join("")
  }

  // pdf-lib does not kern, so a width is the sum of its characters' widths.
  function measureWidth(text: string, size: number): number {
    let width = 0
    for (const character of text) {
      const unitWidth = unitWidths.get(character) ?? pdfFont.widthOfTextAtSize(character, 1)
      unitWidths.set(character, unitWidth)
      width += unitWidth * size
    }
    return width
  }

  return { pdfFont, substituteGlyphs, measureWidth }
}

export async function embedFonts(document: PDFDocument): Promise<Fonts> {
  document.registerFontkit(fontkit)
  return {
    regular: await embedFont(document, "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
    semibold: await embedFont(
      document,
      "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
    ),
  }
}
