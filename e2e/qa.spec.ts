import {
  createApiClient,
  downloadFile,
  drawWallPhoto,
  expect,
  expectAccessible,
  extractPdfText,
  goOffline,
  goOnline,
  pickFiles,
  test,
  VIEWPORTS,
} from "./support"
import {
  createClosedQaRecord,
  createQaRecord,
  getAnswer,
  getButton,
  ITEM_CODES,
  passNextItem,
  signApproval,
} from "./support/qa"

test("acceptance 6: marking 10 Part I items updates the part and the overall progress", async ({
  page,
  openApp,
}) => {
  await openApp("/qa")
  await getButton(page, "New QA").click()
  await page.getByLabel("Project name").fill("Millrace parapet")
  await getButton(page, /Property/).click()
  await page
    .getByRole("searchbox", { name: "Search or type an address" })
    .fill("12 Millrace Court, Wallingford, PA 19086")
  await getButton(page, /^Add “12 Millrace/).click()
  await getButton(page, "Start checklist").click()

  for (const itemCode of ITEM_CODES.slice(0, 10)) await passNextItem(page, itemCode)

  await expect(page.getByRole("tab", { name: /^Part I,/ })).toContainText("10/46")
  await expect(page.getByText("Open · 10 of 219 · 5%")).toBeVisible()
})

test.describe("as an admin", () => {
  test.use({ role: "admin" })

  test("acceptance 7: a Fail blocks the close until it is documented, resolved and approved", async ({
    page,
    openApp,
    api,
  }) => {
    const recordId = await createQaRecord(api, ITEM_CODES.slice(1))
    await openApp(`/qa/${recordId}`)
    const closeButton = getButton(page, "Close record")

    await getAnswer(page, "I-1", "Fail").click()
    await getButton(page, "Exhibits & approvals").click()
    await expect(closeButton).toBeDisabled()

    await getButton(page, "I-1 needs an Exhibit A entry").click()
    await expect(page.getByLabel("Description")).toHaveValue(/Current drawings/)
    await getButton(page, "Save entry").click()
    await expect(closeButton).toBeDisabled()

    await getButton(page, "A-1 is not resolved in Exhibit B").click()
    await getButton(page, "Log action").click()
    await page.getByLabel("Action taken").fill("Brought revision C to the site")
    await getButton(page, "Save entry").click()
    await getButton(page, "Back").click()
    await expect(closeButton).toBeDisabled()

    await expect(getButton(page, "Sign: QC approval")).toBeEnabled()
    await signApproval(page, "QC approval")
    await expect(closeButton).toBeDisabled()
    await signApproval(page, "Owner approval")
    await closeButton.click()

    await expect(page.getByText("This record is closed")).toBeVisible()
  })

  test("acceptance 8: a record reopened on a phone becomes editable on a desktop", async ({
    page,
    openApp,
    openDevice,
    api,
  }) => {
    const recordId = await createClosedQaRecord(api)
    const desktop = await openDevice({
      role: "field",
      path: `/qa/${recordId}`,
      viewport: VIEWPORTS.desktop,
    })
    await expect(getAnswer(desktop, "I-1", "N/A")).toBeDisabled()
    await openApp(`/qa/${recordId}`)

    await getButton(page, "More actions").click()
    await getButton(page, /^Reopen$/).click()
    await getButton(page, "Reopen record").click()
    await expect(desktop.getByText("Open · 219 of 219 · 100%")).toBeVisible()
    await getAnswer(desktop, "I-1", "N/A").click()

    await expect(getAnswer(page, "I-1", "N/A")).toBeChecked()
  })

  test("downloads a closed record's PDF with its signer", async ({ page, openApp, api }) => {
    await openApp(`/qa/${await createClosedQaRecord(api)}/exhibits`)

    const { buffer } = await downloadFile(getButton(page, "Share PDF"))

    expect(await extractPdfText(buffer)).toContain("Walter Brandt")
  })
})

test("syncs an answer, an exhibit and its photo that were saved offline, after a restart", async ({
  page,
  openApp,
  api,
}) => {
  const recordId = await createQaRecord(api)
  await openApp(`/qa/${recordId}`)
  await expect(getAnswer(page, "I-1", "Fail")).toBeVisible()
  await goOffline(page)
  await getAnswer(page, "I-1", "Fail").click()
  await getButton(page, "Needs an Exhibit A entry").click()
  await pickFiles(getButton(page, "From library"), [await drawWallPhoto(page, { seed: 1 })])
  await expect(getButton(page, "Remove photo 1")).toBeVisible()
  await getButton(page, "Save entry").click()
  await expect(page).toHaveURL(new RegExp(`/qa/${recordId}$`))
  await page.reload()
  await expect(getAnswer(page, "I-1", "Fail")).toBeChecked()

  await goOnline(page)

  await expect
    .poll(() => api.get(`/qa-records/${recordId}`))
    .toMatchObject({ answeredCount: 1, discrepancies: [{ itemCode: "I-1" }], photos: [{}] })
})

test("keeps an offline Fail that arrives after the close, and applies it on a reopen", async ({
  page,
  openApp,
  api,
  company,
}) => {
  const recordId = await createClosedQaRecord(createApiClient(company.logins.admin.token))
  const { revision } = await api.get(`/qa-records/${recordId}`)
  await api.post(`/qa-records/${recordId}/reopen`, {})
  await openApp(`/qa/${recordId}`)
  await expect(getAnswer(page, "I-1", "Fail")).toBeEnabled()
  await goOffline(page)
  await getAnswer(page, "I-1", "Fail").click()
  await expect(page.getByRole("img", { name: "pending sync" })).toBeVisible()
  await api.post(`/qa-records/${recordId}/close`, { revision })
  await goOnline(page)

  await getButton(page, "1 change needs attention").click()
  await getButton(page, "Reopen and apply").click()

  await expect
    .poll(() => api.get(`/qa-records/${recordId}`))
    .toMatchObject({ status: "open", unresolvedCount: 1 })
})

test("shows a record to a reviewer once it is assigned, and takes their signature", async ({
  page,
  openApp,
  openDevice,
  api,
}) => {
  const recordId = await createQaRecord(api, ITEM_CODES)
  const reviewer = await openDevice({ role: "reviewer", path: "/qa" })
  await expect(reviewer.getByText("Nothing to review yet")).toBeVisible()
  await openApp(`/qa/${recordId}/exhibits`)

  await getButton(page, "Assign reviewers").click()
  await page.getByRole("switch").click()
  await getButton(reviewer, /Kiln Way wall/).click()
  await getButton(reviewer, "Exhibits & approvals").click()
  await signApproval(reviewer, "QC approval")

  await expect(page.getByText("Walter Brandt")).toBeAttached()
})

test("resumes at the last answered item", async ({ page, openApp, api }) => {
  await openApp(`/qa/${await createQaRecord(api, ITEM_CODES.slice(0, 150))}`)
  await passNextItem(page, "III-33")
  await expect(page.getByText("Open · 151 of 219")).toBeVisible()

  await page.reload()

  await expect(getAnswer(page, "III-33", "Pass")).toBeInViewport()
})

test("has an accessible checklist", async ({ page, openApp, api }) => {
  await openApp(`/qa/${await createQaRecord(api, ["I-1"])}`)
  await expect(getAnswer(page, "I-1", "Pass")).toBeChecked()

  await expectAccessible(page)
})
