import { CONDITIONS, findConditionArticleSlug } from "@wythe/domain/conditions"
import { CURRENT_QA_TEMPLATE } from "@wythe/domain/qa"

import { ARTICLES, findArticle } from "./catalog"
import { searchArticles } from "./search"

test("has every article that a QA item links to", () => {
  const slugs = CURRENT_QA_TEMPLATE.items.flatMap((item) => item.articleSlug ?? [])

  expect(slugs.filter((slug) => !findArticle(slug))).toEqual([])
})

test("has an article for every defect in the condition catalog", () => {
  const defects = CONDITIONS.filter((condition) => condition.severity !== null)

  expect(defects.filter(({ code }) => !findArticle(findConditionArticleSlug(code)))).toEqual([])
})

test("keeps every table to three columns", () => {
  const lines = ARTICLES.flatMap((article) => article.body.split("\n"))

  expect(lines.filter((line) => line.split("|").length > 5)).toEqual([])
})

test("ranks a title match above a body match", () => {
  const slugs = searchArticles("weeps").map(({ article }) => article.slug)

  expect(slugs).toEqual(["flashing-and-weeps", "lintels"])
})

test("quotes a matching table row without its markup", () => {
  expect(searchArticles("drip groove")).toMatchObject([
    { excerpt: "Drip groove · 1½ in. from the wall" },
  ])
})
