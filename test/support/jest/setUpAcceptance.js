import { configure } from "@testing-library/react-native";
import { setLogLevel } from "firebase/firestore";

globalThis.fetch = globalThis.nodeFetch;

configure({ asyncUtilTimeout: 30_000 });

// Firestore reports every dropped connection through console.error.
setLogLevel("silent");

beforeEach(() => {
  // Listeners update the stores at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
