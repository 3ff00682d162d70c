// The yardstick of the throughput benchmark: Express with one query, and nothing else.
import express from "express"
import pg from "pg"

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL })

const server = express()
  .get("/:companyId", async (request, response) => {
    const { rows } = await pool.query(
      "select * from leads where company_id = $1 order by created_at desc, id desc limit 50",
      [request.params.companyId],
    )
    response.json({ items: rows })
  })
  .listen(0, "127.0.0.1", () => process.send?.(server.address()))
