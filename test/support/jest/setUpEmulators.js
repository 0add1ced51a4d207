import emulatorEnvironment from "../../../dev/runner/emulatorEnvironment.mjs";

Object.assign(process.env, emulatorEnvironment);

// The Firestore emulator answers a write with "2 UNKNOWN" when any client closes
// a listener at that moment. The first failure is printed, so that other causes stay visible.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
