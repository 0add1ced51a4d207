export const BYTES_PER_MB = 1024 * 1024;

export const MAX_SIZE_BYTES_BY_KIND = {
  photo: 20 * BYTES_PER_MB,
  audio: 50 * BYTES_PER_MB,
  video: 200 * BYTES_PER_MB,
  file: 20 * BYTES_PER_MB,
};

export const ATTACHMENT_KINDS = Object.keys(MAX_SIZE_BYTES_BY_KIND);

/** Applies to one form response and to one message. */
export const MAX_ATTACHMENT_COUNT = 10;

export const MAX_FILE_NAME_LENGTH = 200;
