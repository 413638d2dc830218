import type {RateLimitPluginOptions} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';
import {HttpError} from './errors';

const MEMBER_REQUESTS_PER_MINUTE = 6000;
const GYM_REQUESTS_PER_MINUTE = 300_000;
/** Every member in a branch shares one address. */
const ADDRESS_REQUESTS_PER_MINUTE = 30_000;
const TRACKED_CALLER_COUNT = 50_000;

const getQuota = ({
  caller,
  ip,
}: FastifyRequest): {key: string; maxRequests: number} => {
  if (!caller) {
    return {key: ip, maxRequests: ADDRESS_REQUESTS_PER_MINUTE};
  }
  return 'memberId' in caller
    ? {key: caller.memberId, maxRequests: MEMBER_REQUESTS_PER_MINUTE}
    : {key: `gym:${caller.gymId}`, maxRequests: GYM_REQUESTS_PER_MINUTE};
};

/** Counts per process, after authentication and before the body is read. */
export const rateLimitOptions: RateLimitPluginOptions = {
  hook: 'preParsing',
  timeWindow: '1 minute',
  cache: TRACKED_CALLER_COUNT,
  keyGenerator: request => getQuota(request).key,
  max: request => getQuota(request).maxRequests,
  errorResponseBuilder: () =>
    new HttpError(
      429,
      'rate_limited',
      'Too many requests. Please wait a minute.',
    ),
};
