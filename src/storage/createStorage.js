import DomainError from "@crewline/functions/domain/DomainError";

import createEmitter from "~/lib/createEmitter";

import { getStorageKey, SECTIONS } from "./storageKeys";

// Android cannot read back a value over 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_VALUE_LENGTH = 650_000;

function serializeValue(value) {
  const text = JSON.stringify(value);
  if (text.length > MAX_VALUE_LENGTH) {
    throw new DomainError(
      "tooLarge",
      `value length ${text.length} exceeds MAX_VALUE_LENGTH ${MAX_VALUE_LENGTH}`,
    );
  }
  return text;
}

function parseValue(text, isValid) {
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function isPresent(value) {
  return value !== null;
}

/**
 * JSON values of one `owner`, by section and id. A write resolves once it is
 * persisted. A stored value that does not parse, or fails `isValid`, moves to
 * the `unreadable` section and reads as missing.
 */
export default function createStorage(keyValueStorage, owner) {
  const unreadableEvents = createEmitter();
  const getKey = (section, id) => getStorageKey(owner, section, id);

  async function setAside(section, id, text) {
    unreadableEvents.emit({ section, id });
    try {
      await keyValueStorage.setItem(
        getKey(SECTIONS.unreadable, `${section}/${id}`),
        text,
      );
      await keyValueStorage.removeItem(getKey(section, id));
    } catch {
      // With full storage the entry stays where it is until the next read.
    }
  }

  async function readEntries(section, ids, isValid) {
    const pairs = await keyValueStorage.multiGet(
      ids.map((id) => getKey(section, id)),
    );
    const prefixLength = getKey(section, "").length;
    const valuesById = new Map();
    for (const [key, text] of pairs.filter(
      ([, storedText]) => storedText !== null,
    )) {
      const id = key.slice(prefixLength);
      const value = parseValue(text, isValid);
      if (value === undefined) {
        await setAside(section, id, text);
      } else {
        valuesById.set(id, value);
      }
    }
    return valuesById;
  }

  async function listIds(section) {
    const prefix = getKey(section, "");
    const keys = await keyValueStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  async function writeValues(section, entries) {
    const pairs = entries.map(([id, value]) => [
      getKey(section, id),
      serializeValue(value),
    ]);
    if (pairs.length === 0) {
      return;
    }
    try {
      await keyValueStorage.multiSet(pairs);
    } catch (error) {
      throw new DomainError(
        "storageFailed",
        `writing section ${section} failed: ${error.message}`,
      );
    }
  }

  async function removeValues(section, ids) {
    if (ids.length > 0) {
      await keyValueStorage.multiRemove(ids.map((id) => getKey(section, id)));
    }
  }

  return {
    listIds,
    writeValues,
    removeValues,
    subscribeToUnreadable: unreadableEvents.subscribe,
    writeValue: (section, id, value) => writeValues(section, [[id, value]]),
    removeValue: (section, id) => removeValues(section, [id]),

    /** Resolves to the value, or null. */
    async readValue(section, id, isValid = isPresent) {
      return (await readEntries(section, [id], isValid)).get(id) ?? null;
    },

    /** Resolves to a Map of the section's values by id. */
    async readSection(section, isValid = isPresent) {
      const ids = await listIds(section);
      return ids.length > 0 ? readEntries(section, ids, isValid) : new Map();
    },

    /** Resolves to the UTF-8 size of the section's values. */
    async measureSectionBytes(section) {
      const keys = (await listIds(section)).map((id) => getKey(section, id));
      const pairs = keys.length > 0 ? await keyValueStorage.multiGet(keys) : [];
      const encoder = new TextEncoder();
      return pairs.reduce(
        (sum, [, text]) => sum + encoder.encode(text ?? "").length,
        0,
      );
    },

    async clearSection(section) {
      await removeValues(section, await listIds(section));
    },
  };
}
