import { randomUUID } from "node:crypto"

import type { Request, RequestHandler, Response } from "express"
import type { Logger } from "pino"
import { pinoHttp } from "pino-http"

/** Logs each request by its route pattern. URLs, headers and bodies can hold tokens, so none is logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response): object => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
  })
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: "requestId" },
    customSuccessObject: (request, response, { responseTime }) => ({
      ...describeRequest(request, response),
      responseTime,
    }),
    customErrorObject: describeRequest,
    genReqId(_request, response) {
      const requestId = randomUUID()
      response.set("X-Request-Id", requestId)
      return requestId
    },
  })
}
