import { screen } from "@testing-library/react-native"

import { buildFinding, createInspectionServer } from "../../../test/inspection-server"
import { renderApp } from "../../../test/render-app"

async function renderReport(findings) {
  const { server, inspection } = createInspectionServer({ findings, isComplete: true })
  await renderApp({ server, url: `/reports/${inspection.reportId}` })
  await screen.findByText(/^This is a visual survey/)
}

test("estimates mortar for a report's eroded joints", async () => {
  await renderReport([
    buildFinding({ conditionCode: "joint_eroded", quantity: 100, quantityUnit: "sqft" }),
  ])

  expect(screen.getByText("3 bags")).toBeOnTheScreen()
})

test("shows no estimate when no finding gives a material", async () => {
  await renderReport([buildFinding()])

  expect(screen.queryByText("Materials estimate")).toBeNull()
})
