import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../types/device";
import { openSocket } from "./socket";

export function createNetwork(serverUrl: string): Network {
  // By default netinfo asks Google whether there is signal. What matters is our server.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/ping`, useNativeReachability: false });
  return {
    serverUrl,
    // Expo's fetch reports no upload progress, and rejects a file given by its address.
    httpAdapter: "xhr",
    openSocket,
    onSignal: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Null means "not known yet", which is reason enough to try.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
