import NetInfo from '@react-native-community/netinfo';

/** Only a prompt to retry: whether we are online is taken from the connection to Firestore. */
export function onNetworkRegained(listener: () => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected !== false;
  });
}
