import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would call a third party's address to test the link.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnectivity = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
