import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { slugSchema } from './slug.ts';
import { websiteContentSchema } from './website-content.ts';

const PUBLICATION_PATH = '/owners/:ownerId/website/publication';

const publicationSchema = z.object({
  slug: z.string(),
  url: z.string(),
  publishedAt: z.iso.datetime(),
  /** False while the owner does not have the website tier. */
  isOnline: z.boolean(),
  content: websiteContentSchema,
});

export type Publication = z.infer<typeof publicationSchema>;

export const getPublicationRoute = defineRoute({
  method: 'GET',
  path: PUBLICATION_PATH,
  summary: 'Get the published website',
  response: z.object({ publication: publicationSchema.nullable() }),
});

export const publishWebsiteRoute = defineRoute({
  method: 'PUT',
  path: PUBLICATION_PATH,
  summary: 'Publish a snapshot of the website at /s/{slug}',
  body: z.object({ slug: slugSchema, content: websiteContentSchema }),
  response: z.object({ publication: publicationSchema }),
});

export const unpublishWebsiteRoute = defineRoute({
  method: 'DELETE',
  path: PUBLICATION_PATH,
  summary: 'Unpublish the website; the owner keeps the slug',
  response: z.object({ publication: z.null() }),
});

export const createPreviewRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/website/preview',
  summary: 'Create a short-lived secret link to a preview of the website',
  body: z.object({ content: websiteContentSchema }),
  response: z.object({ url: z.string() }),
});
