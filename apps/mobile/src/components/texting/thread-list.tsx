import { isSameDay } from "date-fns"
import { type ReactElement, useEffect, useRef } from "react"
import { FlatList, Keyboard, StyleSheet, View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useOfflineReason } from "../../hooks/company/use-offline-reason"
import type { TextMessage } from "../../hooks/texting/use-text-mutations"
import type { Thread } from "../../hooks/texting/use-thread"
import { Banner, Button, formatDay } from "../ui"
import { TextBubble } from "./text-bubble"

// A new text scrolls into view only for a user who is already near the end of the thread.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

type ThreadListProps = {
  leadId: string
  thread: Thread
  canSend: boolean
  /** The list scrolls to its end when this changes. */
  lastSentTextId: string | undefined
}

function getDayLabel(text: TextMessage, previousText: TextMessage | undefined): string | undefined {
  return previousText && isSameDay(previousText.createdAt, text.createdAt)
    ? undefined
    : formatDay(text.createdAt)
}

/** Inverted, so it opens at the newest text and stays there when the keyboard shrinks it. */
export function ThreadList({
  leadId,
  thread,
  canSend,
  lastSentTextId,
}: ThreadListProps): ReactElement {
  const listRef = useRef<FlatList<TextMessage>>(null)
  useEffect(() => {
    if (lastSentTextId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [lastSentTextId])

  const newestFirst = [...thread.texts].reverse()
  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Texts"
      tabIndex={0}
      data={newestFirst}
      keyExtractor={(text) => text.id}
      renderItem={({ item: text, index }) => (
        <TextBubble
          leadId={leadId}
          text={text}
          dayLabel={getDayLabel(text, newestFirst[index + 1])}
          canRetry={canSend && thread.liveTextIds.has(text.id)}
        />
      )}
      ListFooterComponent={<EarlierTextsButton thread={thread} />}
      windowSize={5}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

function EarlierTextsButton({ thread }: { thread: Thread }): ReactElement {
  const offlineReason = useOfflineReason()
  if (!thread.hasEarlierTexts) return <View className="h-3" />
  return (
    <View className="gap-2 p-4">
      {thread.earlierError && (
        <Banner tone="destructive" title={getErrorMessage(thread.earlierError)} />
      )}
      <Button
        label="Show earlier texts"
        variant="secondary"
        size="compact"
        isBusy={thread.isLoadingEarlier}
        disabledReason={offlineReason}
        onPress={thread.loadEarlier}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short thread starts.
  content: { flexGrow: 1, justifyContent: "flex-end" },
})
