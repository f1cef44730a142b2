import { addNetworkStateListener } from 'expo-network';

/** expo-network implements this for phones and browsers. */
export function subscribeToNetwork(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
