import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { IconTile, type IconName, ListRow, Text } from "../ui"

const FACTS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: "user",
    title: "A name and a phone per row",
    subtitle: "Email, address and notes come along too.",
  },
  { icon: "copy", title: "No duplicates", subtitle: "A phone number you already have is skipped." },
  { icon: "eye", title: "You check it first", subtitle: "Nothing is saved until you tap Import." },
]

export function ImportIntroduction(): ReactElement {
  return (
    <ScrollView contentContainerClassName="pb-4">
      <View className="gap-2 px-4 pt-6 pb-4">
        <Text variant="heading" headingLevel={2}>
          Bring in your customer list
        </Text>
        <Text color="muted-foreground">
          Export a CSV from Excel, Google Contacts, Outlook, QuickBooks, Jobber or JobNimbus. A file
          can have up to 5,000 rows.
        </Text>
      </View>
      {FACTS.map(({ icon, ...text }) => (
        <ListRow key={text.title} {...text} leading={<IconTile icon={icon} />} hasDivider={false} />
      ))}
    </ScrollView>
  )
}
