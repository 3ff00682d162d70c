import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Logo, ScrollScreen, Text } from "../ui"

type AuthLayoutProps = { title: string; subtitle: string; children: ReactNode }

export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactElement {
  return (
    <ScrollScreen contentClassName="max-w-md justify-center gap-4 px-6 py-8">
      <View className="items-center gap-1.5 pb-4">
        <Logo size={64} />
        <Text variant="heading" headingLevel={1} className="pt-4 text-center text-[24px] leading-8">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {subtitle}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  )
}
