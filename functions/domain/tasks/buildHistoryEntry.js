const DEFAULT_FIELDS = {
  companyId: null,
  taskId: null,
  userId: null,
  userName: null,
  event: null,
  fromStatus: null,
  toStatus: null,
  nfcUid: null,
  nfcMatch: null,
  problemKind: null,
  note: null,
  assigneeName: null,
  changedFields: null,
  lat: null,
  lng: null,
  accuracyM: null,
  isMocked: null,
  distanceM: null,
  isLate: false,
  at: null,
};

/**
 * Returns a history document with every field but `receivedAt`. Keys that are
 * not history fields are dropped, so a fix can be spread into `fields`.
 */
export default function buildHistoryEntry(fields) {
  return Object.fromEntries(
    Object.entries(DEFAULT_FIELDS).map(([name, defaultValue]) => [
      name,
      fields[name] ?? defaultValue,
    ]),
  );
}
