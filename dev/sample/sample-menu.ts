import type { ProcessingGap } from '@regulars/core/appointments/appointment.ts';
import { combineServices, type ServiceSelection } from '@regulars/core/appointments/service-selection.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';

interface SampleService {
  id: string;
  name: string;
  durationMin: number;
  price: number;
  /** The range of weeks between two visits for this service. */
  intervalWeeks: [number, number];
  processingGap?: ProcessingGap;
  tag?: string;
  formulas?: string[];
}

const services: Omit<SampleService, 'id'>[] = [
  { name: 'Cut', durationMin: 45, price: 5000, intervalWeeks: [6, 12] },
  { name: 'Cut and finish', durationMin: 60, price: 7500, intervalWeeks: [8, 14] },
  { name: 'Curly cut', durationMin: 75, price: 9500, intervalWeeks: [12, 18], tag: 'Curls' },
  {
    name: 'Skin fade',
    durationMin: 30,
    price: 4000,
    intervalWeeks: [3, 7],
    formulas: ['#0.5 to #2, scissors on top', 'Foil to #1.5, low'],
  },
  {
    name: 'Gloss',
    durationMin: 45,
    price: 7000,
    intervalWeeks: [8, 12],
    tag: 'Color',
    formulas: ['9GB + clear, 15 min', '8V + 9P, 10 min'],
  },
  {
    name: 'Color',
    durationMin: 90,
    price: 11_000,
    intervalWeeks: [5, 10],
    tag: 'Color',
    processingGap: { offsetMin: 30, durationMin: 30 },
    formulas: ['6N 30 g + 7G 15 g, 20 vol, 35 min', '4N 40 g + 5A 10 g, 20 vol, 30 min'],
  },
  {
    name: 'Balayage',
    durationMin: 150,
    price: 21_000,
    intervalWeeks: [14, 22],
    tag: 'Color',
    processingGap: { offsetMin: 60, durationMin: 45 },
    formulas: ['Clay lightener, 30 vol, 45 min; tone 9V', 'Foilayage, 20 vol, 40 min; tone 10GI'],
  },
];

export const SAMPLE_SERVICES: SampleService[] = services.map((service) => ({
  ...service,
  id: deriveId('sample-service', service.name),
}));

/** What one client has done at each visit. */
export interface SampleTreatment extends Pick<SampleService, 'intervalWeeks' | 'tag' | 'formulas'> {
  selection: ServiceSelection;
}

/** The first of `serviceNames` decides the interval, the tag and the formulas. */
export function getSampleTreatment(serviceNames: readonly string[]): SampleTreatment {
  const selectedServices = serviceNames.flatMap((name) => SAMPLE_SERVICES.filter((service) => service.name === name));
  const [mainService] = selectedServices;
  if (!mainService) throw new Error(`No sample service matches serviceNames "${serviceNames.join()}"`);
  const selection = combineServices(selectedServices.map((service) => ({ processingGap: null, ...service })));
  return { ...mainService, selection };
}

/** Cuts are listed twice, which makes them more frequent. */
export const SAMPLE_TREATMENTS = [
  ...SAMPLE_SERVICES.map(({ name }) => [name]),
  ['Cut'],
  ['Cut and finish'],
  ['Gloss', 'Cut'],
].map(getSampleTreatment);
