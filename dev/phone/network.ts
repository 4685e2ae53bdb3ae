import type { NetworkType } from '@regulars/app/services.ts';
import { createObservable } from '@regulars/app/state/observable.ts';

const STORAGE_KEY = 'network';

function getNetworkType(): NetworkType {
  return navigator.onLine ? ((sessionStorage.getItem(STORAGE_KEY) as NetworkType | null) ?? 'wifi') : 'offline';
}

export const network = createObservable(getNetworkType());

for (const eventName of ['online', 'offline']) {
  addEventListener(eventName, () => network.setValue(getNetworkType()));
}

export function setNetworkType(networkType: NetworkType): void {
  sessionStorage.setItem(STORAGE_KEY, networkType);
  network.setValue(getNetworkType());
}

export function fetchIfOnline(url: string, init?: RequestInit): Promise<Response> {
  return network.getValue() === 'offline' ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init);
}
