import {
  createPreviewRoute,
  getPublicationRoute,
  publishWebsiteRoute,
  unpublishWebsiteRoute,
} from '@regulars/core/website/website-routes.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { registerPublicRoutes } from './public-routes.ts';
import { findPublication, publishWebsite, unpublishWebsite } from './publications.ts';
import { createPreview } from './sites.ts';
import { retainUploadedImages } from './snapshot-photos.ts';

export function registerWebsiteRoutes(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, getPublicationRoute, async ({ ownerId }) => ({
    publication: await findPublication(context, ownerId),
  }));

  registerRoute(app, publishWebsiteRoute, async ({ ownerId, body }) => ({
    publication: await publishWebsite(context, ownerId, body),
  }));

  registerRoute(app, unpublishWebsiteRoute, async ({ ownerId }) => {
    await unpublishWebsite(context, ownerId);
    return { publication: null };
  });

  registerRoute(app, createPreviewRoute, async ({ ownerId, body }) => ({
    url: await createPreview(context, ownerId, await retainUploadedImages(context.db, ownerId, body.content)),
  }));

  registerPublicRoutes(app, context);
}
