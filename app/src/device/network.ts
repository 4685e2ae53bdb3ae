import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkType } from '../services.ts';
import { createObservable, type Observable } from '../state/observable.ts';

/** A metered Wi-Fi network, such as a hotspot, counts as mobile data, and so does an unknown one. */
function toNetworkType(state: NetInfoState): NetworkType {
  if (state.isConnected === false) return 'offline';
  return state.details?.isConnectionExpensive === false ? 'wifi' : 'mobile';
}

export function observeNetwork(): Observable<NetworkType> {
  const network = createObservable<NetworkType>('mobile');
  // On iOS, NetInfo otherwise polls a Google address every minute for `isInternetReachable`, which is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => network.setValue(toNetworkType(state)));
  return network;
}
