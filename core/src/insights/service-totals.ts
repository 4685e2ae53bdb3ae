import { orderBy, sum } from 'es-toolkit';
import type { ServiceItem } from '../appointments/appointment.ts';
import { foldText } from '../text/normalize.ts';

type PricedService = Pick<ServiceItem, 'name' | 'price'>;

/** Done visits that have the same `service` and `serviceItems`. */
interface VisitGroup {
  key: string;
  service: string;
  serviceItems: PricedService[];
  visitCount: number;
  paid: number;
}

export interface ServiceTotal {
  name: string;
  visitCount: number;
  paid: number;
  /** The keys of the groups that include this service. */
  groupKeys: string[];
}

/** A typed or imported `service` is split at " + ", unless the menu has a service with that whole name. */
function listGroupServices({ service, serviceItems }: VisitGroup, menu: Map<string, PricedService>): PricedService[] {
  if (serviceItems.length > 0) return serviceItems;
  const names = menu.has(foldText(service)) ? [service] : service.split(' + ').map((name) => name.trim());
  return names.filter(Boolean).map((name) => menu.get(foldText(name)) ?? { name, price: null });
}

/** Splits `amount` in proportion to the prices, or evenly if one has none. The shares sum to `amount` exactly. */
function splitAmount(amount: number, services: readonly PricedService[]): { name: string; share: number }[] {
  const isPriced = services.every(({ price }) => price !== null) && services.some(({ price }) => price !== 0);
  const weights = services.map(({ price }) => (isPriced ? (price ?? 0) : 1));
  const sumShares = (count: number): number => Math.round((amount * sum(weights.slice(0, count))) / sum(weights));
  return services.map(({ name }, index) => ({ name, share: sumShares(index + 1) - sumShares(index) }));
}

/** Returns a total per service, highest takings first. A visit counts for each of its services. */
export function sumByService(groups: readonly VisitGroup[], menu: readonly PricedService[]): ServiceTotal[] {
  const menuByName = new Map(menu.map((service) => [foldText(service.name), service]));
  const totalsByName = new Map<string, ServiceTotal>();
  for (const group of groups) {
    for (const { name, share } of splitAmount(group.paid, listGroupServices(group, menuByName))) {
      const total = totalsByName.get(foldText(name)) ?? { name, visitCount: 0, paid: 0, groupKeys: [] };
      total.visitCount += group.visitCount;
      total.paid += share;
      total.groupKeys.push(group.key);
      totalsByName.set(foldText(name), total);
    }
  }
  return orderBy([...totalsByName.values()], ['paid', 'visitCount'], ['desc', 'desc']);
}
