import NetInfo from '@react-native-community/netinfo';

// On iOS it would otherwise call a Google address every minute, for an answer that we never read.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Only a prompt to retry: whether we are online is taken from the connection to Firestore. */
export function onNetworkRegained(listener: () => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected !== false;
  });
}
