const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
// Equals the sizeMb that app.config.js passes to withAsyncStorageSize.
const DEFAULT_CAPACITY_BYTES = 64 * 1024 * 1024;

const textEncoder = new TextEncoder();
const countBytes = (text) => textEncoder.encode(text).length;

/** AsyncStorage with Android's size limits and iOS's non-atomic multiSet. */
export default function createFakeKeyValueStorage({
  settings,
  storedValues,
  appProcess,
}) {
  const writeStats = { writeCount: 0, writtenBytes: 0 };
  const faultsByWriteNumber = new Map();
  const sizeBytesByKey = new Map(
    [...storedValues].map(([key, value]) => [key, countBytes(value)]),
  );
  let usedBytes = [...sizeBytesByKey.values()].reduce(
    (sum, sizeBytes) => sum + sizeBytes,
    0,
  );

  function setCapacityBytes(capacityBytes) {
    settings.set("storageCapacityBytes", capacityBytes);
  }

  function scheduleFault(writeOffset, triggerFault) {
    faultsByWriteNumber.set(writeStats.writeCount + writeOffset, triggerFault);
  }

  function readValue(key) {
    const sizeBytes = sizeBytesByKey.get(key);
    if (sizeBytes > MAX_READABLE_VALUE_BYTES) {
      throw new Error(
        `Row too big to fit into CursorWindow: ${key} has ${sizeBytes} bytes`,
      );
    }
    return storedValues.get(key) ?? null;
  }

  /** Stores value under key, or removes key when value is null. */
  function writeValue(key, value) {
    if (!appProcess.isAlive()) {
      return;
    }
    writeStats.writeCount += 1;
    faultsByWriteNumber.get(writeStats.writeCount)?.();
    if (!appProcess.isAlive()) {
      return;
    }
    const sizeBytes = value === null ? 0 : countBytes(value);
    const growthBytes = sizeBytes - (sizeBytesByKey.get(key) ?? 0);
    const capacityBytes =
      settings.get("storageCapacityBytes") ?? DEFAULT_CAPACITY_BYTES;
    if (growthBytes > 0 && usedBytes + growthBytes > capacityBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    usedBytes += growthBytes;
    writeStats.writtenBytes += sizeBytes;
    if (value === null) {
      storedValues.delete(key);
      sizeBytesByKey.delete(key);
    } else {
      storedValues.set(key, value);
      sizeBytesByKey.set(key, sizeBytes);
    }
  }

  function writeString(key, value) {
    if (typeof value !== "string") {
      throw new TypeError(
        `value for key ${key} must be a string, received ${typeof value}`,
      );
    }
    writeValue(key, value);
  }

  async function runOperation(operation) {
    await appProcess.haltIfKilled();
    const result = operation();
    await appProcess.haltIfKilled();
    return result;
  }

  return {
    getItem: (key) => runOperation(() => readValue(key)),
    setItem: (key, value) => runOperation(() => writeString(key, value)),
    removeItem: (key) => runOperation(() => writeValue(key, null)),
    getAllKeys: () => runOperation(() => [...storedValues.keys()]),
    multiGet: (keys) =>
      runOperation(() => keys.map((key) => [key, readValue(key)])),
    multiSet: (entries) =>
      runOperation(() => {
        if (entries.length === 0) {
          throw new Error("multiSet requires at least one key-value pair");
        }
        entries.forEach(([key, value]) => writeString(key, value));
      }),
    multiRemove: (keys) =>
      runOperation(() => keys.forEach((key) => writeValue(key, null))),

    getUsedBytes: () => usedBytes,
    getWriteStats: () => ({ ...writeStats }),
    setCapacityBytes,
    fillStorage: () => setCapacityBytes(0),
    freeStorage: () => setCapacityBytes(DEFAULT_CAPACITY_BYTES),
    failAtWrite(writeOffset = 1) {
      scheduleFault(writeOffset, () => {
        throw new Error("disk I/O error (code 10 SQLITE_IOERR)");
      });
    },
    /** Kills the process in place of the write at writeOffset, and resolves at that moment. */
    killAtWrite: (writeOffset = 1) =>
      new Promise((resolve) => {
        scheduleFault(writeOffset, () => {
          appProcess.killProcess();
          resolve();
        });
      }),
  };
}
