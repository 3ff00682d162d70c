import { filterByQuery, normalizeSearchText } from "../hooks/records/search-text"
import { ARTICLES } from "./catalog"
import type { Article } from "./types"

export type ArticleMatch = { article: Article; excerpt: string }

const HEADING_TEXTS = ARTICLES.map(({ title, summary }) =>
  normalizeSearchText(`${title} ${summary}`),
)
const FULL_TEXTS = ARTICLES.map(({ title, summary, standards, body }) =>
  normalizeSearchText([title, summary, ...standards, body].join(" ")),
)

function removeMarkup(line: string): string {
  return line.replace(/^(?:#+|[->|]|\d\.) | \|$|\*\*/g, "").replaceAll(" | ", " · ")
}

function findExcerpt(article: Article, query: string): string {
  const lines = [...article.body.split("\n"), ...article.standards]
  const [line] = filterByQuery(lines, lines.map(normalizeSearchText), query)
  return line === undefined ? article.summary : removeMarkup(line)
}

/** Lists matches in a title or summary first, then other matches with the line that matched. */
export function searchArticles(query: string): ArticleMatch[] {
  const headingMatches = filterByQuery(ARTICLES, HEADING_TEXTS, query)
  const bodyMatches = filterByQuery(ARTICLES, FULL_TEXTS, query).filter(
    (article) => !headingMatches.includes(article),
  )
  return [
    ...headingMatches.map((article) => ({ article, excerpt: article.summary })),
    ...bodyMatches.map((article) => ({ article, excerpt: findExcerpt(article, query) })),
  ]
}
