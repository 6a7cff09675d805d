import NetInfo from "@react-native-community/netinfo";

// NetInfo's own probe would ask Google. Whether our server answers is what counts, and the app checks that itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back at once, and whenever the device joins or leaves a network. Returns the function that stops. */
export function watchNetwork(onChange: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (network !== last) onChange();
    last = network;
  });
}
