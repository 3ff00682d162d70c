import { eq } from "drizzle-orm"

import type { Database } from "../db/database"
import { verifications } from "./tables"

/** Better Auth deletes only the link that was used, and leaves the user's other links valid. */
export async function deleteResetLinks(database: Database, userId: string): Promise<void> {
  await database.delete(verifications).where(eq(verifications.value, userId))
}
