import createRecorder from "~/location/recorder";
import createFixSource from "~/location/recorder/createFixSource";
import createStorage from "~/storage/createStorage";
import operations from "~/sync/operations/tracks";
import createSyncQueue from "~/sync/queue/createSyncQueue";

import createFakeAdapters from "../../dev/fakes/createFakeAdapters";

const USER = { id: "maya", companyId: "northside", lastPositionAt: null };

/** A recorder and its queue on the fake device `adapters`, with no server. */
export default async function openRecorder(adapters = createFakeAdapters()) {
  const { clock, keyValueStorage, location, notifications } = adapters;
  const storage = createStorage(keyValueStorage, USER.id);
  const queue = createSyncQueue({
    storage,
    clock,
    operations,
    view: { addLayer() {} },
  });
  let state;
  const recorder = createRecorder({
    adapters,
    storage,
    queue,
    fixSource: createFixSource({
      location,
      notifications,
      onFix: (fix) => recorder.recordFixes([fix]),
    }),
    getUser: () => USER,
    getMode: () => "high",
    onChange: (newState) => (state = newState),
  });
  location.setBackgroundHandler(recorder.recordFixes);
  await queue.loadItems();
  await recorder.loadRecording();
  const getUpdates = () => queue.getItems().map(({ payload }) => payload);

  return {
    ...recorder,
    adapters,
    getUpdates,
    getState: () => state,

    /** The track that the queued updates describe. */
    getQueuedTrack: () => ({
      ...getUpdates().at(-1).summary,
      points: getUpdates().flatMap(({ route }) => route?.chunk?.points ?? []),
      stops: getUpdates().flatMap(({ route }) => route?.stops ?? []),
    }),
  };
}
