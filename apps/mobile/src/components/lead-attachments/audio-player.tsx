import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio"
import type { ReactElement } from "react"
import { View } from "react-native"

import { getErrorMessage } from "../../api/errors"
import { useAudioUri } from "../../hooks/lead-attachments/use-attachment-file"
import { useErrorToast } from "../../hooks/records/use-error-toast"
import { useIsOnline } from "../../hooks/sync/use-sync-engine"
import { Banner, IconButton, Skeleton, SkeletonGroup } from "../ui"
import { SeekBar, SKIP_SECONDS } from "./seek-bar"

const STATUS_INTERVAL_MS = 200

/** Playback stops when this unmounts. */
export function AudioPlayer({ attachmentId }: { attachmentId: string }): ReactElement {
  const { data: uri, error, refetch } = useAudioUri(attachmentId)
  const isOnline = useIsOnline()
  if (uri) return <PlayerControls key={uri} uri={uri} onRetry={() => void refetch()} />
  if (!isOnline)
    return <Banner icon="cloud-off" title="Playing this recording needs a connection" />
  if (error)
    return <PlaybackError message={getErrorMessage(error)} onRetry={() => void refetch()} />
  return (
    <SkeletonGroup>
      <Skeleton className="h-32 rounded-lg" />
    </SkeletonGroup>
  )
}

function PlaybackError({
  message,
  onRetry,
}: {
  message: string
  onRetry: () => void
}): ReactElement {
  return (
    <Banner
      tone="destructive"
      title="This recording didn’t play"
      message={message}
      actionLabel="Retry"
      onPress={onRetry}
    />
  )
}

function PlayerControls({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactElement {
  const player = useAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS })
  const { currentTime, duration, playing, error } = useAudioPlayerStatus(player)
  const showError = useErrorToast()
  const durationSeconds = Number.isFinite(duration) ? duration : 0

  function seekTo(seconds: number): void {
    player.seekTo(Math.min(Math.max(seconds, 0), durationSeconds)).catch(showError)
  }

  async function startPlayback(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true })
    // A phone's player stays at the end of a finished recording.
    const isAtEnd = durationSeconds > 0 && durationSeconds - currentTime < STATUS_INTERVAL_MS / 1000
    if (isAtEnd) await player.seekTo(0)
    player.play()
  }

  if (error)
    return (
      <PlaybackError
        message="Check your connection, or share it to another app."
        onRetry={onRetry}
      />
    )
  return (
    <View>
      <SeekBar positionSeconds={currentTime} durationSeconds={durationSeconds} onSeek={seekTo} />
      <View className="flex-row items-center justify-center gap-8 pb-2">
        <IconButton
          icon={{ material: "rewind-10" }}
          accessibilityLabel={`Back ${SKIP_SECONDS} seconds`}
          disabled={durationSeconds === 0}
          onPress={() => seekTo(currentTime - SKIP_SECONDS)}
        />
        <IconButton
          variant="primary"
          icon={{ material: playing ? "pause" : "play" }}
          accessibilityLabel={playing ? "Pause" : "Play"}
          onPress={() => (playing ? player.pause() : void startPlayback().catch(showError))}
        />
        <IconButton
          icon={{ material: "fast-forward-10" }}
          accessibilityLabel={`Forward ${SKIP_SECONDS} seconds`}
          disabled={durationSeconds === 0}
          onPress={() => seekTo(currentTime + SKIP_SECONDS)}
        />
      </View>
    </View>
  )
}
