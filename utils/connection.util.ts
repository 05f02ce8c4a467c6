import NetInfo from "@react-native-community/netinfo";

// Left alone, netinfo polls a Google address every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back at once with the current state, and then on each change. */
export function watchConnection(onChange: (isOffline: boolean) => void): () => void {
  // `isConnected` is null until it is known.
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected === false));
}
