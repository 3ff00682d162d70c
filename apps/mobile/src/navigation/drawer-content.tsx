import type { DrawerContentComponentProps } from "@react-navigation/drawer"
import type { ReactElement } from "react"
import { Pressable, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { DrawerSyncStatus } from "../components/sync/drawer-sync-status"
import { cn, Icon, Logo, Text } from "../components/ui"
import { findActiveTab } from "./active-tab"
import type { TabDefinition } from "./types"

type DrawerContentProps = DrawerContentComponentProps & { tabs: readonly TabDefinition[] }

export function DrawerContent({ tabs, state, navigation }: DrawerContentProps): ReactElement {
  const insets = useSafeAreaInsets()
  const activeTab = findActiveTab(tabs, state.routes[0]?.state)
  return (
    <View
      className="bg-drawer flex-1"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView alwaysBounceVertical={false}>
        <View className="flex-row items-center gap-2.5 px-6 pt-7 pb-6">
          <Logo />
          <Text variant="heading">Wythe</Text>
        </View>
        <View role="tablist" className="gap-1 px-3">
          {tabs.map((tab) => {
            const isSelected = tab.name === activeTab?.name
            const color = isSelected ? "primary-foreground" : "muted-foreground"
            return (
              <Pressable
                key={tab.name}
                role="tab"
                aria-label={tab.name}
                aria-selected={isSelected}
                onPress={() =>
                  navigation.navigate("Stack", {
                    screen: "Tabs",
                    params: { screen: tab.name },
                    pop: true,
                  })
                }
                className={cn(
                  "min-h-12 flex-row items-center gap-3 rounded-lg px-3.5 py-2",
                  isSelected ? "bg-primary" : "active:bg-border web:hover:bg-muted",
                )}
              >
                <Icon name={tab.icon} color={color} />
                <Text
                  variant="strong"
                  color={color}
                  className={cn("flex-1", !isSelected && "font-medium")}
                >
                  {tab.name}
                </Text>
                {tab.badge && <tab.badge />}
              </Pressable>
            )
          })}
        </View>
      </ScrollView>
      <View className="p-3">
        <DrawerSyncStatus />
      </View>
    </View>
  )
}
