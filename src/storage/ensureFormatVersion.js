import DomainError from "@crewline/functions/domain/DomainError";

import { SECTIONS } from "./storageKeys";

export const FORMAT_VERSION = 1;

/**
 * Stamps empty storage with FORMAT_VERSION. Rejects for data from a newer
 * release, which this one could damage.
 */
export default async function ensureFormatVersion(deviceStorage) {
  const storedVersion = await deviceStorage.readValue(
    SECTIONS.meta,
    "formatVersion",
    Number.isInteger,
  );
  if (storedVersion === null) {
    await deviceStorage.writeValue(
      SECTIONS.meta,
      "formatVersion",
      FORMAT_VERSION,
    );
  } else if (storedVersion > FORMAT_VERSION) {
    throw new DomainError(
      "newerFormat",
      `stored formatVersion ${storedVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
}
