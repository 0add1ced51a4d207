import { createStore } from "zustand/vanilla";

import { DAY_MS } from "~/lib/time";
import { SECTIONS } from "~/storage/storageKeys";

const TRACK_RETENTION_MS = 7 * DAY_MS;

/** The paths of the tracks that ended before `cutoffMs`, with their points and stops. */
function listOldTrackPaths(offlineCopy, cutoffMs) {
  const oldTrackIds = new Set(
    offlineCopy
      .listCandidates({ collection: "tracks" })
      .filter(([, { endedAt }]) => endedAt !== null && endedAt < cutoffMs)
      .map(([, { id }]) => id),
  );
  return offlineCopy
    .listEntries()
    .map(([path]) => path)
    .filter(
      (path) =>
        path.startsWith("tracks/") && oldTrackIds.has(path.split("/")[1]),
    );
}

export default function createCacheStore({ adapters, offlineCopy, storage }) {
  const { clock, files } = adapters;

  return createStore((set, get) => ({
    usage: null,

    async measureUsage() {
      set({
        usage: {
          cacheBytes: files.getCacheSizeBytes(),
          offlineDataBytes: await storage.measureSectionBytes(
            SECTIONS.documents,
          ),
          unsentBytes:
            files.getDocumentSizeBytes() +
            (await storage.measureSectionBytes(SECTIONS.queue)),
        },
      });
    },

    /** Resolves to the freed bytes. The queue, drafts and unsent files are stored elsewhere. */
    async clearCache() {
      const freedFileBytes = await files.clearCache();
      const bytesBefore = await storage.measureSectionBytes(SECTIONS.documents);
      await offlineCopy.removeDocuments(
        listOldTrackPaths(offlineCopy, clock.getNow() - TRACK_RETENTION_MS),
      );
      await get().measureUsage();
      // A snapshot can add documents meanwhile.
      return (
        freedFileBytes + Math.max(0, bytesBefore - get().usage.offlineDataBytes)
      );
    },
  }));
}
