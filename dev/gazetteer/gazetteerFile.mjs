import { fileURLToPath } from "node:url";

// The sample's positions are approximate: model-written, not surveyed.
const SAMPLE_FILE = fileURLToPath(new URL("./sample.csv", import.meta.url));

export default process.env.GAZETTEER_FILE || SAMPLE_FILE;
