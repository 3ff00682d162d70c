import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button } from "./button"
import { cn } from "./class-names"
import { Text } from "./text"

type SectionHeadingProps = {
  title: string
  action?: { label: string; onPress: () => void }
  className?: string
}

export function SectionHeading({ title, action, className }: SectionHeadingProps): ReactElement {
  return (
    <View
      className={cn(
        "flex-row items-center justify-between gap-3 px-4",
        action ? "pt-2" : "pt-5 pb-2",
        className,
      )}
    >
      <Text variant="overline" headingLevel={2} className="shrink">
        {title}
      </Text>
      {action && <Button variant="link" className="min-w-12 items-end" {...action} />}
    </View>
  )
}

export function ListSection({
  children,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  )
}
