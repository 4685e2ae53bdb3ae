import { extname } from 'node:path';
import formbody from '@fastify/formbody';
import { ApiError, ERROR_STATUS } from '@regulars/core/api/api-error.ts';
import { listImageIds } from '@regulars/core/website/website-content.ts';
import type { FastifyError, FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { registerBookingPages } from '../booking/public-routes.ts';
import type { ServerContext } from '../context.ts';
import { reportRequestError } from '../http/error-handlers.ts';
import { describeFileResponse } from '../http/openapi.ts';
import { registerFontRoutes } from './fonts.ts';
import { createHomeView } from './home-view.ts';
import { createImageLoader, isImageVariant } from './images.ts';
import { renderPage, sendPage, type RenderedPage } from './page-renderer.ts';
import { createPreviewFinder, createPublishedSiteFinder, type Site, type SiteFinder } from './sites.ts';

const PAGE_CACHE_BYTES = 32 * 1024 * 1024;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes under `/s/:siteKey` and `/preview/:siteKey`. */
    site: Site;
  }
}

function registerHomePage(app: FastifyInstance, { settings }: ServerContext): void {
  const pageCache = new LRUCache<string, RenderedPage, Site>({
    maxSize: PAGE_CACHE_BYTES,
    sizeCalculation: ({ html, gzippedHtml }) => html.length + gzippedHtml.length,
    memoMethod: (_revision, _stalePage, { context: site }) => renderPage(settings, createHomeView(site), site),
  });
  const schema = {
    summary: 'Show a website, by its slug or its preview key',
    response: describeFileResponse('text/html'),
  };
  app.get('/', { schema }, ({ site }, reply) => sendPage(reply, pageCache.memo(site.revision, { context: site })));
}

function registerImageRoute(app: FastifyInstance, context: ServerContext): void {
  const loadImage = createImageLoader(context);
  app.get<{ Params: { photoId: string; variant: string } }>('/photos/:photoId/:variant', async (request, reply) => {
    const { photoId, variant } = request.params;
    const { ownerId, content } = request.site;
    const isPublished = listImageIds(content).includes(photoId) && isImageVariant(variant);
    const bytes = isPublished && (await loadImage(ownerId, photoId, variant));
    if (!bytes) throw new ApiError('not_found', 'This photo is no longer on the website.');
    return reply
      .type(`image/${extname(variant).slice(1)}`)
      .headers({ 'cache-control': 'private, max-age=86400', 'cross-origin-resource-policy': 'cross-origin' })
      .send(bytes);
  });
}

function registerSiteRoutes(app: FastifyInstance, context: ServerContext, prefix: string, findSite: SiteFinder): void {
  app.register(
    (siteScope) => {
      siteScope.decorateRequest('site');
      siteScope.addHook<{ Params: { siteKey: string } }>('onRequest', async (request) => {
        const site = await findSite(request.params.siteKey);
        if (!site) throw new ApiError('not_found', 'The link may be mistyped or out of date.');
        request.site = site;
      });
      registerHomePage(siteScope, context);
      registerImageRoute(siteScope, context);
      siteScope.register((bookingScope) => registerBookingPages(bookingScope, context));
    },
    { prefix },
  );
}

/** Registers the HTML pages in their own scope, in which every route is public and errors are pages too. */
export function registerPublicRoutes(app: FastifyInstance, context: ServerContext): void {
  app.register((publicScope) => {
    publicScope.register(formbody);
    publicScope.addHook('onRoute', (route) => {
      route.config = { ...route.config, isPublic: true };
      route.schema = { ...route.schema, hide: !route.schema?.summary };
    });
    publicScope.setErrorHandler<FastifyError>((error, request, reply) => {
      const { code, message } = reportRequestError(error, request);
      const page = renderPage(context.settings, { template: 'error', title: 'This page isn’t available', message });
      return sendPage(reply.status(ERROR_STATUS[code]), page);
    });
    registerFontRoutes(publicScope);
    registerSiteRoutes(publicScope, context, '/s/:siteKey', createPublishedSiteFinder(context));
    registerSiteRoutes(publicScope, context, '/preview/:siteKey', createPreviewFinder(context));
  });
}
