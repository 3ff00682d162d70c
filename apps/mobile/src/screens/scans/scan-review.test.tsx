import { act, screen, waitFor } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import {
  ANALYZED,
  buildScanPhoto,
  buildSuggestion,
  CHIMNEY,
  renderScan,
  STEPS,
} from "../../../test/scan-server"
import { fillField, pressButton, pressControl } from "../../../test/user-actions"

const TITLE = "Possible crack or open joint"
const photos = [buildScanPhoto(CHIMNEY, ANALYZED), buildScanPhoto(CHIMNEY, ANALYZED)]

function renderReview(fields = {}) {
  return renderScan({ status: "done", photos, findings: [buildSuggestion(photos[0])], ...fields })
}

test("sorts sections by name and their findings by severity", async () => {
  const stepsPhoto = buildScanPhoto(STEPS, ANALYZED)
  await renderReview({
    sections: [STEPS, CHIMNEY],
    photos: [...photos, stepsPhoto],
    findings: [
      buildSuggestion(stepsPhoto, { title: "Steps crack" }),
      buildSuggestion(photos[0], { title: "Chimney growth", severity: "low" }),
      buildSuggestion(photos[1], { title: "Chimney crack" }),
    ],
  })
  await screen.findByText("Chimney A")

  const texts = screen.getAllByText(/^(Chimney|Steps|Front) /).map((text) => text.props.children)

  expect(texts).toEqual([
    "Chimney A",
    "Chimney crack",
    "Chimney growth",
    "Front Steps",
    "Steps crack",
  ])
})

test.each([
  ["Confirm", "confirmed"],
  ["Dismiss", "dismissed"],
])("%s saves the suggestion as %s", async (name, reviewStatus) => {
  const { scan } = await renderReview()

  await pressButton(name)

  await waitFor(() => expect(scan.findings).toMatchObject([{ reviewStatus }]))
})

test("restores a dismissed suggestion to review", async () => {
  await renderReview({ findings: [buildSuggestion(photos[0], { reviewStatus: "dismissed" })] })

  await pressButton(`Restore ${TITLE}`)

  expect(await screen.findByText("To review")).toBeOnTheScreen()
})

test("opens a suggestion in the viewer with its outline switch", async () => {
  await renderReview()

  await pressButton(`Photo 1 of 1, ${TITLE}`)

  expect(await screen.findByRole("switch", { name: "Show outline" })).toBeChecked()
})

test("says that no suggestion does not prove the masonry sound", async () => {
  await renderReview({ findings: [] })

  expect(await screen.findByText(/does not prove that the masonry is sound/)).toBeOnTheScreen()
})

test("gives the reason, and no result, for a section whose only photo was not checked", async () => {
  await renderReview({
    findings: [],
    photos: [buildScanPhoto(CHIMNEY, { status: "too_dark", message: "Too dark." })],
  })

  expect(await screen.findByText("Too dark.")).toBeOnTheScreen()
  expect(screen.queryByText("No crack or growth was found")).toBeNull()
})

test("adds a finding from a photo and a catalog condition", async () => {
  const { scan } = await renderReview({ findings: [] })
  await pressButton("Add finding to Chimney A")

  await pressControl("radio", "Photo 2")
  await pressButton("Whole photo")
  await pressButton(/Broken crown/)

  await waitFor(() =>
    expect(scan.findings).toMatchObject([
      {
        title: "Broken crown",
        reviewStatus: "confirmed",
        photos: [{ attachmentId: photos[1].id }],
      },
    ]),
  )
})

test("applies the severity that a measured crack width proposes", async () => {
  const { scan } = await renderReview()
  await pressButton(`Edit ${TITLE}`)

  await fillField("Crack width", "1/4")
  await pressButton(/This width suggests High/)

  await waitFor(() =>
    expect(scan.findings).toMatchObject([{ crackWidthInches: 0.25, severity: "high" }]),
  )
})

test("confirms a suggestion with its edits from the form", async () => {
  const { scan } = await renderReview()
  await pressButton(`Edit ${TITLE}`)

  await fillField("What did you find?", "Stepped crack")
  await pressButton("Confirm")

  await waitFor(() =>
    expect(scan.findings).toMatchObject([{ title: "Stepped crack", reviewStatus: "confirmed" }]),
  )
})

test("marks the region that is dragged across", async () => {
  const { scan } = await renderReview({ findings: [] })
  await pressButton("Add finding to Chimney A")
  const { width, height } = (await screen.findByLabelText("Photo to mark")).props.style
  const start = { x: width / 4, y: height / 4 }
  const end = { x: 3 * start.x, y: 3 * start.y, translationX: width / 2, translationY: height / 2 }

  await act(async () =>
    fireGestureHandler(getByGestureTestId("mark-region"), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
    ]),
  )
  await pressButton("Use this area")
  await pressButton(/Broken crown/)

  await waitFor(() =>
    expect(scan.findings[0]?.photos[0].outline).toEqual(
      expect.arrayContaining([
        { x: 0.25, y: 0.25 },
        { x: 0.75, y: 0.75 },
      ]),
    ),
  )
})

test("cites a second view in one finding", async () => {
  const { scan } = await renderReview()
  await pressButton(`Edit ${TITLE}`)

  await pressButton("Add another view")
  await pressButton("Whole photo")

  await waitFor(() =>
    expect(scan.findings[0].photos).toMatchObject(photos.map(({ id }) => ({ attachmentId: id }))),
  )
})

test("warns that unreviewed suggestions stay out of the report", async () => {
  await renderReview()

  await pressButton("Finish report")

  expect(await screen.findByText("1 suggestion not reviewed")).toBeOnTheScreen()
})

test("shows only confirmed findings in a report that is finished offline", async () => {
  const confirmedFinding = buildSuggestion(photos[1], {
    title: "Stepped crack",
    reviewStatus: "confirmed",
  })
  const { app } = await renderReview({ findings: [buildSuggestion(photos[0]), confirmedFinding] })
  await pressButton("Finish report")
  await app.setOnline(false)

  await pressButton("Finish and view report")

  await screen.findByText("Photo scan report")
  expect(await screen.findByText("Stepped crack")).toBeOnTheScreen()
  expect(screen.queryByText(TITLE)).toBeNull()
})
