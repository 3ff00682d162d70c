import { setImmediate } from "node:timers/promises"

import { PDFDocument, type PDFImage, type PDFPage } from "pdf-lib"

import { type Block, createRow, createStack, sumHeights } from "./blocks"
import { embedFonts, type Fonts } from "./fonts"
import { createLetterhead, type Letterhead } from "./letterhead"
import { embedJpeg } from "./photos"
import { createText } from "./text"
import { COLORS, CONTENT_WIDTH, PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH, TEXT_STYLES } from "./theme"

export type PdfResources = { fonts: Fonts; embedJpeg: (jpeg: Uint8Array) => Promise<PDFImage> }

export type PdfOptions = {
  /** The document's title in a viewer, and the footer of every page. */
  title: string
  letterhead: Letterhead
  createdAt: Date
  createBody: (resources: PdfResources) => Promise<Block[]>
}

const BODY_TOP = PAGE_HEIGHT - PAGE_MARGIN
const BODY_BOTTOM = 60
const BODY_HEIGHT = BODY_TOP - BODY_BOTTOM
const CONTINUATION_LABEL_TOP = BODY_TOP + 20
const FOOTER_TOP = 42
const PAGE_NUMBER_WIDTH = 70
const BRAND_BAR_HEIGHT = 8

/** Splits `blocks` into runs that stay on one page. A run taller than a page is split after all. */
function groupBlocks(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = []
  let group: Block[] = []
  for (const block of blocks) {
    group.push(block)
    // A spacer joins what follows it, so that it cannot stand in for the content under a heading.
    if (block.keepWithNext || block.isSpacer) continue
    groups.push(...(sumHeights(group) <= BODY_HEIGHT ? [group] : group.map((member) => [member])))
    group = []
  }
  return group.length > 0 ? [...groups, group] : groups
}

function paginateBlocks(blocks: readonly Block[]): Block[][] {
  const pages: Block[][] = []
  let pageBlocks: Block[] = []
  for (const group of groupBlocks(blocks)) {
    if (pageBlocks.length > 0 && sumHeights(pageBlocks) + sumHeights(group) > BODY_HEIGHT) {
      pages.push(pageBlocks)
      pageBlocks = []
    }
    for (const block of group) {
      if (pageBlocks.length > 0 || !block.isSpacer) pageBlocks.push(block)
    }
  }
  return pageBlocks.length > 0 ? [...pages, pageBlocks] : pages
}

function drawFooter(page: PDFPage, fonts: Fonts, text: string, pageLabel: string): void {
  const textWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH
  const pageLabelStyle = { ...TEXT_STYLES.caption, align: "right" } as const
  createRow([
    { left: 0, blocks: createText(fonts, text, TEXT_STYLES.caption, textWidth, 1) },
    { left: textWidth, blocks: createText(fonts, pageLabel, pageLabelStyle, PAGE_NUMBER_WIDTH, 1) },
  ]).draw(page, PAGE_MARGIN, FOOTER_TOP)
}

/** Renders the letterhead and then the body, over as many numbered pages as they need. */
export async function renderPdf({
  title,
  letterhead,
  createdAt,
  createBody,
}: PdfOptions): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false })
  document.setTitle(title, { showInWindowTitleBar: true })
  document.setAuthor(letterhead.name)
  document.setCreator("Wythe")
  document.setLanguage("en-US")
  document.setCreationDate(createdAt)

  const fonts = await embedFonts(document)
  const pages = paginateBlocks([
    ...(await createLetterhead(document, fonts, letterhead)),
    ...(await createBody({ fonts, embedJpeg: (jpeg) => embedJpeg(document, jpeg) })),
  ])

  let sectionTitle: string | undefined
  for (const [pageIndex, blocks] of pages.entries()) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT])
    if (pageIndex === 0) {
      page.drawRectangle({
        x: 0,
        y: PAGE_HEIGHT - BRAND_BAR_HEIGHT,
        width: PAGE_WIDTH,
        height: BRAND_BAR_HEIGHT,
        color: COLORS.brand,
      })
    }
    if (sectionTitle !== undefined && blocks[0]?.sectionTitle === undefined) {
      const label = createText(
        fonts,
        `${sectionTitle}, continued`,
        TEXT_STYLES.label,
        CONTENT_WIDTH,
        1,
      )
      createStack(label).draw(page, PAGE_MARGIN, CONTINUATION_LABEL_TOP)
    }
    sectionTitle = blocks.findLast((block) => block.sectionTitle)?.sectionTitle ?? sectionTitle
    createStack(blocks).draw(page, PAGE_MARGIN, BODY_TOP)
    drawFooter(
      page,
      fonts,
      `${letterhead.name} · ${title}`,
      `Page ${pageIndex + 1} of ${pages.length}`,
    )
    // Lets requests run between the pages of a long document.
    await setImmediate()
  }
  return document.save()
}
