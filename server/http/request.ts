import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { matchLanguage, type Language } from '@/locales/languages';

import { RefusalError } from './refusal-error';

export const getLanguage = (request: Request): Language => matchLanguage(request.acceptsLanguages());

/** Returns the client's IPv4 address or IPv6 /64 prefix: one IPv6 client controls a whole prefix. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

const idSchema = z.uuid();

/** Returns the path parameter `name`, or throws `not_found` unless it is a UUID. */
export function getIdParameter(request: Request, name: string): string {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) throw new RefusalError({ code: 'not_found' });
  return result.data;
}

export const getBearerToken = (request: Request) => /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
