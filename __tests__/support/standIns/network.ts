// expo-network.
const listeners = new Set<(state) => void>();
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
