import type { ReactElement } from "react"
import { View } from "react-native"

import { ArticleBody } from "../../components/library/article-body"
import { Button, EmptyState, Screen, ScrollScreen, Text } from "../../components/ui"
import { findArticle, GOVERNING_DOCUMENTS_NOTICE } from "../../library/catalog"
import type { ScreenProps } from "../../navigation/types"
import { TOOLS } from "../../tools/catalog"

export function ArticleScreen({ route, navigation }: ScreenProps<"Article">): ReactElement {
  const article = findArticle(route.params.slug)
  if (!article) {
    return (
      <Screen title="Reference">
        <EmptyState
          icon="book-open"
          title="Article not found"
          message="The link may be out of date."
          action={{ label: "Open the library", onPress: () => navigation.replace("Library") }}
        />
      </Screen>
    )
  }
  return (
    <ScrollScreen key={article.slug} title={article.title} contentClassName="gap-6 px-4 pt-2">
      <ArticleBody markdown={article.body} />
      <View className="gap-1 border-t border-border pt-4">
        <Text variant="overline" headingLevel={2}>
          Standards
        </Text>
        <Text variant="secondary" color="foreground">
          {article.standards.join(" · ")}
        </Text>
        <Text variant="secondary">
          This is a summary, not the standards’ text. {GOVERNING_DOCUMENTS_NOTICE}
        </Text>
      </View>
      <View className="gap-2">
        {TOOLS.filter((tool) => tool.articleSlug === article.slug).map(({ id, title, icon }) => (
          <Button
            key={id}
            variant="outline"
            icon={icon}
            label={`${title} tool`}
            onPress={() => navigation.navigate("Tool", { toolId: id })}
          />
        ))}
        <Button
          variant="ghost"
          label="All articles"
          onPress={() => navigation.navigate("Library", undefined, { pop: true })}
        />
      </View>
    </ScrollScreen>
  )
}
