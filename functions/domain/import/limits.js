export const MAX_IMPORT_ROW_COUNT = 2000;
export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_ADDRESS_BATCH_SIZE = 200;
export const MAX_QUERY_LENGTH = 500;
