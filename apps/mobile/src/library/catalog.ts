import { DETAIL_ARTICLES } from "./articles/details"
import { MATERIAL_ARTICLES } from "./articles/materials"
import { REPAIR_ARTICLES } from "./articles/repair"
import { SAFETY_ARTICLES } from "./articles/safety"
import { WORKMANSHIP_ARTICLES } from "./articles/workmanship"
import type { Article, ArticleGroup } from "./types"

export const ARTICLE_GROUPS: readonly ArticleGroup[] = [
  MATERIAL_ARTICLES,
  WORKMANSHIP_ARTICLES,
  DETAIL_ARTICLES,
  REPAIR_ARTICLES,
  SAFETY_ARTICLES,
]

export const ARTICLES: readonly Article[] = ARTICLE_GROUPS.flatMap((group) => group.articles)

export const GOVERNING_DOCUMENTS_NOTICE = "Project documents and local code govern."

export function findArticle(slug: string | undefined): Article | undefined {
  return ARTICLES.find((article) => article.slug === slug)
}
