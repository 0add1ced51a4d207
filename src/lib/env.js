import Constants from "expo-constants";

// app.config.js fills `extra` from environment variables at build time.
const { firebaseOptions, functionsRegion, mapProvider } =
  Constants.expoConfig?.extra ?? {};

export default { firebaseOptions, functionsRegion, mapProvider };
