import NetInfo from '@react-native-community/netinfo';

// By default, NetInfo polls a Google server from its first use. Only this file imports it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isDeviceOnline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === true;
}

/** An unknown state counts as online. Returns the function that unsubscribes. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
