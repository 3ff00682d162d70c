import type { ReactElement } from "react"

import { ARTICLES } from "../../library/catalog"
import { formatCount, ListSection } from "../ui"
import { ScreenRow } from "./screen-row"

export function ToolsSection(): ReactElement {
  return (
    <ListSection title="On the job">
      <ScreenRow
        screen="Tools"
        icon="tool"
        title="Tools"
        subtitle="Brick, block, mortar, grout and layout"
      />
      <ScreenRow
        screen="Library"
        icon="book-open"
        title="Reference library"
        subtitle={`${formatCount(ARTICLES.length, "article")}, readable offline`}
      />
    </ListSection>
  )
}
