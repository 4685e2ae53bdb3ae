import { ERROR_STATUS, hasErrorCode } from '@regulars/core/api/api-error.ts';
import { createBookingRequestFormSchema } from '@regulars/core/booking/booking-request-form.ts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context.ts';
import { listMenuItems } from '../website/home-view.ts';
import { renderPage, sendPage, type PageView } from '../website/page-renderer.ts';
import { loadAvailability } from './availability.ts';
import { BOOKING_STEP_PATHS, getBookingPath } from './booking-paths.ts';
import { createSummary, findService } from './booking-summary.ts';
import {
  bookingQuerySchema,
  checkChoice,
  createDetailsView,
  formValuesSchema,
  type BookingChoice,
  type FormErrors,
  type FormValues,
} from './details-view.ts';
import { submitBookingRequest } from './submit-request.ts';
import { createTimeView } from './time-view.ts';

const MAX_FORM_BYTES = 128 * 1024;
const SEE_OTHER_STATUS = 303;

interface FormRejection {
  status: number;
  errors: FormErrors;
}

/** Returns `undefined` if the request was stored. */
async function submitForm(
  context: ServerContext,
  request: FastifyRequest,
  { service, startAt, timezone, error: choiceError }: BookingChoice,
  values: FormValues,
): Promise<FormRejection | undefined> {
  if (choiceError) return { status: ERROR_STATUS.conflict, errors: {} };
  // The field is hidden, so only a bot or an autofill sets it. The form comes back with it empty.
  if (values.honeypot) return { status: ERROR_STATUS.invalid_request, errors: { form: 'Please send that again.' } };

  const result = createBookingRequestFormSchema(request.site.content.region, startAt !== null).safeParse(values);
  if (!result.success) {
    const errors = Object.fromEntries(result.error.issues.map(({ path, message }) => [String(path[0]), message]));
    return {
      status: ERROR_STATUS.invalid_request,
      errors: { ...errors, form: 'Not sent yet. Check the marked fields.' },
    };
  }
  try {
    await submitBookingRequest(context, request, { ...result.data, service, startAt }, timezone);
    return undefined;
  } catch (error) {
    if (!hasErrorCode(error, 'rate_limited', 'forbidden')) throw error;
    return { status: ERROR_STATUS[error.code], errors: { form: error.message } };
  }
}

/** The steps of a booking request. Each is a link or a form, so none needs JavaScript. */
export function registerBookingPages(app: FastifyInstance, context: ServerContext): void {
  function sendView(reply: FastifyReply, view: PageView): FastifyReply {
    return sendPage(reply, renderPage(context.settings, view, reply.request.site));
  }

  app.addHook('onRequest', async ({ site }, reply) => {
    if (!site.content.isBookingEnabled) return reply.redirect(site.path, SEE_OTHER_STATUS);
  });

  app.get(BOOKING_STEP_PATHS.service, ({ site }, reply) => {
    const services = listMenuItems(site);
    const wishPath = getBookingPath(site, 'details');
    if (services.length === 0) return reply.redirect(wishPath);
    return sendView(reply, { template: 'booking-service', title: 'Choose a service', services, wishPath });
  });

  app.get(BOOKING_STEP_PATHS.time, async ({ site, query }, reply) => {
    const { service: serviceId, date } = bookingQuerySchema.parse(query);
    const service = findService(site, serviceId);
    if (!service) return reply.redirect(getBookingPath(site, 'service'));
    const view = await createTimeView(site, await loadAvailability(context, site.ownerId), service, date);
    return view ? sendView(reply, view) : reply.redirect(getBookingPath(site, 'details', { service: serviceId }));
  });

  app.get(BOOKING_STEP_PATHS.details, async ({ site, query }, reply) => {
    const values = formValuesSchema.parse(bookingQuerySchema.parse(query));
    return sendView(reply, createDetailsView(site, await checkChoice(context, site, values), values));
  });

  app.post(BOOKING_STEP_PATHS.details, { bodyLimit: MAX_FORM_BYTES }, async (request, reply) => {
    const { site } = request;
    const values = formValuesSchema.safeParse(request.body).data ?? formValuesSchema.parse({});
    const choice = await checkChoice(context, site, values);
    const rejection = await submitForm(context, request, choice, values);
    if (rejection) {
      return sendView(reply.status(rejection.status), createDetailsView(site, choice, values, rejection.errors));
    }
    const sentPath = getBookingPath(site, 'sent', { service: values.service, start: values.start });
    return reply.redirect(sentPath, SEE_OTHER_STATUS);
  });

  app.get(BOOKING_STEP_PATHS.sent, async ({ site, query }, reply) => {
    const { service: serviceId, start } = bookingQuerySchema.parse(query);
    const service = findService(site, serviceId);
    const { timezone } = await loadAvailability(context, site.ownerId);
    const summary = service && createSummary(site, service, start, timezone);
    return sendView(reply, { template: 'booking-sent', title: 'Request sent', summary });
  });
}
