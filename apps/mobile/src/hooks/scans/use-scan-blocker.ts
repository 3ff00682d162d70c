import { PLAN_REQUIRED_MESSAGE } from "@wythe/domain/billing"

import { useSession } from "../../session/hooks"
import { useIsOnline } from "../sync/use-sync-engine"

/** Returns why New scan, adding photos and Submit are disabled, or undefined when they are not. */
export function useScanBlocker(): string | undefined {
  const isOnline = useIsOnline()
  const { scanPhotoLimit } = useSession().company
  if (!isOnline) return "Needs connection"
  return scanPhotoLimit === 0 ? PLAN_REQUIRED_MESSAGE : undefined
}
