import type { RequestHandler } from 'express';

import type { RateLimiter, RateLimits } from './rateLimiter';

export function limitByIp(limiter: RateLimiter, limit: keyof RateLimits): RequestHandler {
  return async (req, _res, next) => {
    await limiter.count(limit, String(req.ip));
    next();
  };
}
