import type { ReactElement } from "react"

import { ARTICLES } from "../../library/catalog"
import { useAppNavigation } from "../../navigation/hooks"
import { formatCount, ListRow, ListSection } from "../ui"

export function ToolsSection(): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListSection title="On the job">
      <ListRow
        icon="tool"
        title="Tools"
        subtitle="Brick, block, mortar, grout and layout"
        hasChevron
        onPress={() => navigation.navigate("Tools")}
      />
      <ListRow
        icon="book-open"
        title="Reference library"
        subtitle={`${formatCount(ARTICLES.length, "article")}, readable offline`}
        hasChevron
        onPress={() => navigation.navigate("Library")}
      />
    </ListSection>
  )
}
