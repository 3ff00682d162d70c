import type { ReactElement } from "react"

import { findArticle } from "../../library/catalog"
import { useAppNavigation } from "../../navigation/hooks"
import { Banner } from "../ui"

/** Renders nothing when no article has `slug`. */
export function ArticleLink({ slug }: { slug: string | undefined }): ReactElement | null {
  const navigation = useAppNavigation()
  const article = findArticle(slug)
  if (!article) return null
  return (
    <Banner
      icon="book-open"
      title={`Reference: ${article.title}`}
      onPress={() => navigation.navigate("Article", { slug: article.slug })}
    />
  )
}
