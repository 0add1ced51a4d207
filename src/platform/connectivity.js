import NetInfo from "@react-native-community/netinfo";

// The default reachability check polls a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export default {
  // isConnected is null while unknown; a request is then worth attempting.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
