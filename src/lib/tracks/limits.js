import { HOUR_MS } from "~/lib/time";

/** A recording stops by itself after this time. */
export const MAX_TRACK_DURATION_MS = 12 * HOUR_MS;
