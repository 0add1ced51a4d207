import emulatorEnvironment from "../../../dev/runner/emulatorEnvironment.mjs";

Object.assign(process.env, emulatorEnvironment);
