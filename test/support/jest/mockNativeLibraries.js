import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  // The library's mock omits this hook.
  useReducedMotion: () => false,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);

// The "node" export condition would select a build without getReactNativePersistence.
jest.mock("firebase/auth", () =>
  require("../../../node_modules/@firebase/auth/dist/rn/index.js"),
);

// react-native-drawer-layout triggers this deprecation warning on import, in every test file.
const printWarning = console.warn;
console.warn = (message, ...args) => {
  if (!/^InteractionManager has been deprecated/.test(message))
    printWarning(message, ...args);
};
