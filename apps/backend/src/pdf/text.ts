import { type Block, createPanel } from "./blocks"
import type { Font, Fonts } from "./fonts"
import type { TextStyle, Tone } from "./theme"

/** Inter's capital height as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.727

/** Splits a word that is wider than `maxWidth`, such as a URL, between characters. */
function splitWord(word: string, font: Font, size: number, maxWidth: number): string[] {
  const parts: string[] = []
  let part = ""
  let partWidth = 0
  for (const character of word) {
    const characterWidth = font.measureWidth(character, size)
    if (part !== "" && partWidth + characterWidth > maxWidth) {
      parts.push(part)
      part = ""
      partWidth = 0
    }
    part += character
    partWidth += characterWidth
  }
  return [...parts, part]
}

function wrapParagraph(paragraph: string, font: Font, size: number, maxWidth: number): string[] {
  const words = paragraph
    .trim()
    .split(/\s+/)
    .flatMap((word) => splitWord(font.substituteGlyphs(word), font, size, maxWidth))
  const lines: string[] = []
  let line = ""
  for (const word of words) {
    const extendedLine = line === "" ? word : `${line} ${word}`
    if (line !== "" && font.measureWidth(extendedLine, size) > maxWidth) {
      lines.push(line)
      line = word
    } else {
      line = extendedLine
    }
  }
  return [...lines, line]
}

/** Keeps the line breaks of `text`, with at most one empty line in a row. */
export function wrapText(text: string, font: Font, size: number, maxWidth: number): string[] {
  if (text.trim() === "") return []
  return text
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph, font, size, maxWidth))
    .filter((line, index, lines) => line !== "" || lines[index - 1] !== "")
}

function createLine(font: Font, line: string, style: TextStyle, width: number): Block {
  const { size, lineHeight, color } = style
  const offset = style.align === "right" ? width - font.measureWidth(line, size) : 0
  return {
    height: lineHeight,
    draw: (page, left, top) => {
      const y = top - (lineHeight + size * CAP_HEIGHT_RATIO) / 2
      page.drawText(line, { x: left + offset, y, size, color, font: font.pdfFont })
    },
  }
}

/**
 * Returns one block per line, so that long text continues on the next page. Text past
 * `maxLineCount` lines is replaced by an ellipsis.
 */
export function createText(
  fonts: Fonts,
  text: string,
  style: TextStyle,
  width: number,
  maxLineCount = Infinity,
): Block[] {
  const font = fonts[style.weight]
  let lines = wrapText(text, font, style.size, width)
  if (lines.length > maxLineCount) {
    lines = wrapText(text, font, style.size, width - font.measureWidth("…", style.size))
      .slice(0, maxLineCount)
      .map((line, index) => (index === maxLineCount - 1 ? `${line}…` : line))
  }
  return lines.map((line) => createLine(font, line, style, width))
}

export function createBadge(fonts: Fonts, label: string, tone: Tone): Block & { width: number } {
  const style: TextStyle = { size: 8.5, lineHeight: 16, weight: "semibold", color: tone.foreground }
  const text = fonts.semibold.substituteGlyphs(label)
  const paddingX = 8
  const width = fonts.semibold.measureWidth(text, style.size) + 2 * paddingX
  const line = createLine(fonts.semibold, text, style, width)
  return {
    ...createPanel([line], { width, fill: tone.fill, paddingX, paddingY: 0, radius: 8 }),
    width,
  }
}
