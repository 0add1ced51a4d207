import { disableNetwork, enableNetwork } from "firebase/firestore";

/**
 * Cuts Firestore's listeners while the fake connectivity adapter is offline, as
 * airplane mode would. Returns a function that ends the link.
 */
export default function linkNetworkToConnectivity({ firestore }, connectivity) {
  return connectivity.subscribe((isConnected) =>
    isConnected ? enableNetwork(firestore) : disableNetwork(firestore),
  );
}
