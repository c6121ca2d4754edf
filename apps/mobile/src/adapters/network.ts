import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../state/ports';

// By default NetInfo polls a third party's server, and the app contacts only its catalog host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected, details }) =>
      // An unknown state counts as online: a request then finds out, where a banner would only block.
      listener({ online: isConnected !== false, metered: details?.isConnectionExpensive === true }),
    ),
};
