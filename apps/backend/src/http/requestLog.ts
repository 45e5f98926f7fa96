import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** The route's pattern stands for the URL, which could hold anything that a sender typed. */
function summary(req: Request, res: Response, responseTime: number) {
  return { method: req.method, route: req.route?.path, status: res.statusCode, ms: responseTime };
}

/** Gives each request an id, and logs one line for it with no personal data. */
export function requestLog(log: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger: log,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_req, res) => {
      const id = randomUUID();
      res.set('X-Request-Id', id);
      return id;
    },
    customSuccessObject: (req, res, { responseTime }) => summary(req, res, responseTime),
    customErrorObject: (req, res, _error, { responseTime }) => summary(req, res, responseTime),
  });
}
