import { createContext, useSyncExternalStore } from 'react';
import type { Session } from '../backend/session-store.ts';
import type { NetworkType, Services } from '../services.ts';
import type { Observable } from './observable.ts';
import { useRequiredContext } from './required-context.ts';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}

export function useSession(): Session | null {
  return useObservable(useServices().session);
}

export function useNetwork(): NetworkType {
  return useObservable(useServices().network);
}
