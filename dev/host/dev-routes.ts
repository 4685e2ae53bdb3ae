import type { FastifyInstance } from 'fastify';
import { createSampleWorkbook } from '../sample/sample-workbook.ts';
import type { Backend } from './backend.ts';
import { localDeliveries, registerLocalDeliveryRoutes } from './local-delivery-routes.ts';
import { registerStoreRoutes } from './revenuecat-server.ts';

const MAX_LISTED_ITEMS = 50;
const MAX_SAMPLE_ROW_COUNT = 10_000;

/** The routes behind the dev page's panels. */
export function registerDevRoutes(app: FastifyInstance, backend: Backend | null): void {
  app.get('/favicon.ico', (_request, reply) => reply.status(204).send());

  if (backend) registerStoreRoutes(app, backend.revenueCat);
  else registerLocalDeliveryRoutes(app);

  app.get('/dev/mail', () => (backend?.smtp.mails ?? localDeliveries.mails).slice(-MAX_LISTED_ITEMS).reverse());

  app.get('/dev/texts', () => (backend?.twilio.texts ?? localDeliveries.texts).slice(-MAX_LISTED_ITEMS).reverse());

  app.post<{ Body: { from: string; to: string; body: string } }>('/dev/texts/replies', async (request) => {
    await backend?.twilio.replyAsClient(request.body);
    return {};
  });

  app.get<{ Querystring: { rowCount: string } }>('/dev/sample-clients.xlsx', (request) => {
    const today = (backend?.server.context.clock.now() ?? new Date()).toISOString().slice(0, 10);
    return createSampleWorkbook(Math.min(Number(request.query.rowCount), MAX_SAMPLE_ROW_COUNT), today);
  });
}
