import NetInfo from '@react-native-community/netinfo';
import type { Network } from './types';

// Left on, it would poll a third party's server to learn what our own requests tell us anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected, details }) =>
      listener({
        connected: isConnected !== false,
        metered: details?.isConnectionExpensive === true,
      }),
    ),
};
