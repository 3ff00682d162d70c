import { afterAll } from "vitest"

import { runCleanups } from "./cleanups"

afterAll(runCleanups)
