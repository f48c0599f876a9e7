import { z } from 'zod';

import { HOSTING_BLOCKERS } from '@/shared/hosting';

export const UPLOAD_REFUSAL_CODES = [
  'quota_exceeded',
  'room_full',
  'video_too_large',
  'video_too_long',
  'not_mp4',
  'unsupported_codec',
] as const;
export type UploadRefusalCode = (typeof UPLOAD_REFUSAL_CODES)[number];

export const refusalSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('invalid_request'), fields: z.array(z.string()) }),
  z.object({ code: z.literal('rate_limited'), retryAfterSec: z.int() }),
  z.object({ code: z.enum(HOSTING_BLOCKERS) }),
  z.object({ code: z.enum(UPLOAD_REFUSAL_CODES), remainingBytes: z.int() }),
  z.object({
    code: z.enum([
      'unauthenticated',
      'invalid_credentials',
      'invalid_code',
      'invalid_purchase_token',
      'invalid_image',
      'room_revoked',
      'not_found',
      'request_too_large',
      'storage_unavailable',
      'internal_error',
    ]),
  }),
]);
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalCode = Refusal['code'];

/** The body of every response whose status is not 200. */
export const refusalResponseSchema = z.object({ error: refusalSchema });

export const REFUSAL_STATUSES: Record<RefusalCode, number> = {
  invalid_request: 400,
  /** The session token is missing, unknown or expired. No other refusal has this status. */
  unauthenticated: 401,
  invalid_credentials: 403,
  invalid_code: 403,
  invalid_purchase_token: 403,
  age_restricted: 403,
  email_unverified: 403,
  vip_required: 403,
  declaration_required: 403,
  quota_exceeded: 403,
  room_full: 403,
  room_revoked: 403,
  not_found: 404,
  request_too_large: 413,
  video_too_large: 413,
  not_mp4: 415,
  unsupported_codec: 415,
  invalid_image: 415,
  video_too_long: 422,
  rate_limited: 429,
  internal_error: 500,
  storage_unavailable: 507,
};
