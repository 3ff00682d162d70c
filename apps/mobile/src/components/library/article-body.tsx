import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Markdown, { type ASTNode, type RenderRules } from "react-native-markdown-display"

import { cn, Icon, Text } from "../ui"

const COLUMN_WEIGHT = { min: 9, max: 22 }

function hasAncestor(ancestors: ASTNode[], type: string): boolean {
  return ancestors.some((ancestor) => ancestor.type === type)
}

function getText(node: ASTNode): string {
  return node.type === "text" ? node.content : node.children.map(getText).join("")
}

/** Gives a column a share of the table's width that follows its longest cell. */
function getColumnWeight(ancestors: ASTNode[], columnIndex: number): number {
  const sections = ancestors.find((ancestor) => ancestor.type === "table")?.children ?? []
  const cells = sections
    .flatMap((section) => section.children)
    .flatMap((row) => row.children[columnIndex] ?? [])
  const longestLength = Math.max(...cells.map((cell) => getText(cell).length))
  return Math.min(COLUMN_WEIGHT.max, Math.max(COLUMN_WEIGHT.min, longestLength))
}

function renderCell(node: ASTNode, children: ReactNode[], ancestors: ASTNode[]): ReactElement {
  return (
    <View
      key={node.key}
      role={node.type === "th" ? "columnheader" : "cell"}
      className="py-2.5"
      style={{ flex: getColumnWeight(ancestors, node.index) }}
    >
      {children}
    </View>
  )
}

// The library's own rules take fixed styles. These draw with the kit, which follows the theme.
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  ),
  heading2: (node) => (
    <Text key={node.key} variant="heading" headingLevel={2} className="pt-3">
      {getText(node)}
    </Text>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children, ancestors) => (
    <Text
      key={node.key}
      variant={hasAncestor(ancestors, "th") ? "label" : "body"}
      className={hasAncestor(ancestors, "table") ? undefined : "leading-6"}
    >
      {children}
    </Text>
  ),
  text: (node) => node.content,
  strong: (node, children) => (
    <Text key={node.key} variant="strong" className="leading-6">
      {children}
    </Text>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} role="list" className="gap-2">
      {children}
    </View>
  ),
  ordered_list: (node, children) => (
    <View key={node.key} role="list" className="gap-2">
      {children}
    </View>
  ),
  list_item: (node, children, ancestors) => (
    <View key={node.key} role="listitem" className="flex-row gap-1">
      <Text variant="strong" color="muted-foreground" className="min-w-5 leading-6">
        {hasAncestor(ancestors, "ordered_list") ? `${node.index + 1}.` : "•"}
      </Text>
      <View className="flex-1">{children}</View>
    </View>
  ),
  blockquote: (node, children) => (
    <View key={node.key} className="flex-row gap-3 rounded-lg bg-warning-tint p-4">
      <View className="pt-0.5">
        <Icon name="alert-triangle" color="warning" />
      </View>
      <View className="flex-1">{children}</View>
    </View>
  ),
  table: (node, children) => (
    <View key={node.key} role="table" className="overflow-hidden rounded-lg border border-border">
      {children}
    </View>
  ),
  tr: (node, children, ancestors) => (
    <View
      key={node.key}
      role="row"
      className={cn(
        "flex-row gap-3 px-3",
        hasAncestor(ancestors, "thead") ? "bg-muted" : "border-t border-border",
      )}
    >
      {children}
    </View>
  ),
  th: renderCell,
  td: renderCell,
}

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return <Markdown rules={RULES}>{markdown}</Markdown>
}
