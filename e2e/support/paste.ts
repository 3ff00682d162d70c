import type { Page } from "@playwright/test"

export const CONVERSATION = [
  "Hi, the mortar on our chimney is crumbling and pieces keep landing on the porch roof",
  "Happy to take a look. Who am I speaking with and where's the house?",
  "Naomi Kessler, 62 Bent Road, Wyncote, PA 19095",
  "Thanks Naomi. Best number and email for the estimate?",
  "215-555-0121 and nkessler@example.com. Gate code is 4418",
  "Great, see you Thursday at 10:30",
].join("\n")

export async function extractConversation(page: Page, text = CONVERSATION): Promise<void> {
  await page.getByRole("textbox", { name: "Conversation" }).fill(text)
  await page.getByRole("button", { name: "Extract" }).click()
}
