import { type ReactElement, useState } from "react"
import { ScrollView } from "react-native"

import { NoMatches } from "../../components/records/no-matches"
import { ListRow, ListSection, Screen, SearchField } from "../../components/ui"
import { ARTICLE_GROUPS } from "../../library/catalog"
import { searchArticles } from "../../library/search"
import type { Article } from "../../library/types"
import type { ScreenProps } from "../../navigation/types"

export function LibraryScreen({ navigation }: ScreenProps<"Library">): ReactElement {
  const [query, setQuery] = useState("")

  function renderRow({ slug, title }: Article, subtitle: string): ReactElement {
    return (
      <ListRow
        key={slug}
        title={title}
        subtitle={subtitle}
        hasChevron
        onPress={() => navigation.navigate("Article", { slug })}
      />
    )
  }

  const matches = searchArticles(query)
  return (
    <Screen title="Reference library">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search articles"
        className="mx-4 mb-2"
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow pb-6">
        {query.trim() === ""
          ? ARTICLE_GROUPS.map(({ title, articles }) => (
              <ListSection key={title} title={title}>
                {articles.map((article) => renderRow(article, article.summary))}
              </ListSection>
            ))
          : matches.map(({ article, excerpt }) => renderRow(article, excerpt))}
        {matches.length === 0 && (
          <NoMatches
            message="Try one word, such as weep, slump or crown."
            clearLabel="Clear search"
            onClear={() => setQuery("")}
          />
        )}
      </ScrollView>
    </Screen>
  )
}
