import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { cn, Icon, Text } from "../components/ui"
import { playSelectionHaptic } from "../services/haptics"
import type { TabDefinition, TabName } from "./types"

type TabBarProps = BottomTabBarProps & { tabs: readonly TabDefinition[] }

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  function selectTab(name: TabName): void {
    playSelectionHaptic()
    // A list that uses useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key
    navigation.emit({ type: "tabPress", target, canPreventDefault: true })
    navigation.navigate(name)
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {tabs.map((tab) => {
        const isSelected = state.routes[state.index]?.name === tab.name
        const color = isSelected ? "foreground" : "muted-foreground"
        return (
          <Pressable
            key={tab.name}
            role="tab"
            aria-label={tab.name}
            aria-selected={isSelected}
            onPress={() => selectTab(tab.name)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <View
              className={cn(
                "h-8 w-14 items-center justify-center rounded-full",
                isSelected ? "bg-muted" : "bg-background",
              )}
            >
              <Icon name={tab.icon} size={22} color={color} />
              <View className="absolute -top-1 left-8">{tab.badge && <tab.badge />}</View>
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className={cn(isSelected && "font-semibold tracking-tight")}
            >
              {tab.name}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
