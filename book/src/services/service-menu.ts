import type { MenuService } from '@regulars/core/appointments/service-selection.ts';
import { eq, sql } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { serviceCollection, services, type ServiceFields } from './tables.ts';

/** Returns the menu in name order. */
export function listServices({ db }: BookReader): Promise<MenuService[]> {
  const { id, name, durationMin, price, processingGap } = services;
  return db
    .select({ id, name, durationMin, price, processingGap })
    .from(services)
    .where(eq(services.deleted, false))
    .orderBy(sql`${name} collate nocase`, id);
}

export function addService(tx: BookTransaction, values: ServiceFields): Promise<string> {
  return tx.insert(serviceCollection, values);
}

export function updateService(tx: BookTransaction, serviceId: string, patch: Partial<ServiceFields>): Promise<void> {
  return tx.update(serviceCollection, serviceId, patch);
}

export function deleteService(tx: BookTransaction, serviceId: string): Promise<void> {
  return tx.delete(serviceCollection, [serviceId]);
}
