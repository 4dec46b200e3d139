import NetInfo from '@react-native-community/netinfo';
import { getReady } from '@river-ferry/contract/service';
import { serverUrl } from './server-url.ts';

/**
 * Calls back when the phone's connection changes. That is only a reason to ask our server: NetInfo's own probe, which
 * goes to a third party by default and may be blocked, is off.
 */
export function watchNetwork(onChange: () => void): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl + getReady.path,
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
  });
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = `${type} ${isConnected}`;
    if (last !== undefined && last !== connection) onChange();
    last = connection;
  });
}
