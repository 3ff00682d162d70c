export type Article = {
  /** Links from QA items, conditions and tools name it, so a slug is never renamed. */
  slug: string
  title: string
  summary: string
  /** The standards behind the article's figures. */
  standards: readonly string[]
  /** Markdown. A table has at most three columns, so that it fits a phone. */
  body: string
}

export type ArticleGroup = { title: string; articles: readonly Article[] }
