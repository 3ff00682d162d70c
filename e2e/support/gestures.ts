import type { Locator, Page } from "@playwright/test"

type Point = { x: number; y: number }

const STEP_COUNT = 12

async function getCenter(target: Locator): Promise<Point> {
  await target.click({ trial: true })
  const box = await target.boundingBox()
  if (!box) throw new Error("target has no bounding box")
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

/** Sends real touch input; `getPoints` maps progress from 0 to 1 to one point per finger. */
async function dispatchTouches(
  page: Page,
  getPoints: (progress: number) => Point[],
): Promise<void> {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: getPoints(step / STEP_COUNT).map((point, id) => ({ ...point, id })),
    })
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  await session.detach()
}

/** Moves two fingers on the center of `target` until their distance is `scale` times the initial one. */
export async function pinchElement(target: Locator, scale: number): Promise<void> {
  const { x, y } = await getCenter(target)
  await dispatchTouches(target.page(), (progress) => {
    const radius = 40 * (1 + (scale - 1) * progress)
    return [
      { x: x - radius, y },
      { x: x + radius, y },
    ]
  })
}

/** Drags one finger horizontally across the center of `target`; a negative distance goes left. */
export async function swipeElement(target: Locator, distance: number): Promise<void> {
  const { x, y } = await getCenter(target)
  await dispatchTouches(target.page(), (progress) => [{ x: x + distance * (progress - 0.5), y }])
}
