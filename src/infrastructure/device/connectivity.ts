import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { create } from 'zustand';

/** One bar of signal, or a hotel's sign-in page, is a network that reaches nothing. */
export const useConnectivity = create(() => ({
  network: true,
  serverReachable: true,
}));

export const hasNetwork = (): boolean => useConnectivity.getState().network;

export const useOnline = (): boolean =>
  useConnectivity((state) => state.network && state.serverReachable);

export const noteServerReachable = (serverReachable: boolean): void =>
  useConnectivity.setState({ serverReachable });

/** Follows the device's network until the returned function is called. */
export function watchNetwork(): () => void {
  const apply = ({ isConnected }: NetworkState): void =>
    useConnectivity.setState({
      network: isConnected !== false,
      serverReachable: true,
    });
  getNetworkStateAsync().then(apply, () => undefined);
  const subscription = addNetworkStateListener(apply);
  return () => subscription.remove();
}
