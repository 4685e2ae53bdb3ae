import { maxBy, sum } from 'es-toolkit';
import type { ProcessingGap, ServiceItem } from './appointment.ts';

export interface MenuService {
  id: string;
  name: string;
  durationMin: number;
  price: number | null;
  processingGap: ProcessingGap | null;
}

/** The fields of a visit that follow from its services. */
export interface ServiceSelection {
  service: string;
  serviceItems: ServiceItem[];
  processingGaps: ProcessingGap[];
  durationMin: number;
  price: number | null;
}

/** Returns `null` if no item has a price. */
function sumPrices(items: readonly ServiceItem[]): number | null {
  const prices = items.flatMap(({ price }) => price ?? []);
  return prices.length > 0 ? sum(prices) : null;
}

/** Combines `services` into one visit in which they follow each other. */
export function combineServices(services: readonly MenuService[]): ServiceSelection {
  const processingGaps: ProcessingGap[] = [];
  let elapsedMin = 0;
  for (const { processingGap, durationMin } of services) {
    if (processingGap) processingGaps.push({ ...processingGap, offsetMin: elapsedMin + processingGap.offsetMin });
    elapsedMin += durationMin;
  }
  const serviceItems = services.map(({ id, name, durationMin, price }) => ({
    serviceId: id,
    name,
    durationMin,
    price,
  }));
  return {
    service: services.map(({ name }) => name).join(' + '),
    serviceItems,
    processingGaps,
    durationMin: elapsedMin,
    price: sumPrices(serviceItems),
  };
}

/** Copies the services of `visit` at the current prices of `menu`. A price that the owner overrode is kept. */
export function copyServices(visit: ServiceSelection, menu: readonly MenuService[]): ServiceSelection {
  const { service, processingGaps, durationMin } = visit;
  const serviceItems = visit.serviceItems.map((item) => {
    const menuService = menu.find(({ id }) => id === item.serviceId);
    return menuService ? { ...item, price: menuService.price } : item;
  });
  const isPriceOverridden = visit.price !== sumPrices(visit.serviceItems);
  const price = isPriceOverridden ? visit.price : sumPrices(serviceItems);
  return { service, serviceItems, processingGaps, durationMin, price };
}

/** Returns the latest visit with the most frequent service. `visits` is ordered latest first. */
export function findUsualVisit<Visit extends { service: string }>(visits: readonly Visit[]): Visit | undefined {
  return maxBy(visits, ({ service }) => visits.filter((visit) => visit.service === service).length);
}
