import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** ipaddr.js reads "1" as the address 0.0.0.1, so a hop count would otherwise pass and trust no proxy. */
function isAddressRange(text: string): boolean {
  return NAMED_RANGES.includes(text) || (/[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text)));
}

export const trustedProxiesSchema = z
  .string()
  .refine(
    (list) => list.split(/, */).every(isAddressRange),
    'expected addresses or CIDR ranges such as 127.0.0.1,10.0.0.0/8',
  );
