import { z } from 'zod';
import { createOptionalPhoneSchema, createOptionalSchema, optionalEmailSchema } from '../forms/input-schemas.ts';
import { slugSchema } from './slug.ts';
import { INSTAGRAM_HANDLE_PATTERN, websiteContentSchema } from './website-content.ts';

/** Accepts "name", "@name" and a profile link. */
function parseInstagramHandle(text: string): string | undefined {
  const handle = /instagram\.com\/([^/?#]*)/i.exec(text)?.[1] ?? text.replace(/^@/, '');
  return INSTAGRAM_HANDLE_PATTERN.test(handle) ? handle : undefined;
}

export const websiteAddressFormSchema = z.object({ slug: slugSchema });

export const websiteTextFormSchema = websiteContentSchema.pick({ headline: true, about: true });

export function createWebsiteContactFormSchema(region: string) {
  return z.object({
    phone: createOptionalPhoneSchema(region),
    showsCallButton: z.boolean(),
    showsTextButton: z.boolean(),
    email: optionalEmailSchema,
    instagramHandle: createOptionalSchema(parseInstagramHandle, 'Enter your Instagram name, like @anacuts.'),
    showsPostalAddress: z.boolean(),
  });
}
