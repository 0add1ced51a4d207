const MEDIA_FIELD_TYPES = ["photo", "audio", "video"];

export const FIELD_TYPES = [
  "text",
  "number",
  "bool",
  "choice",
  ...MEDIA_FIELD_TYPES,
  "nfc",
];

export function isMediaField(field) {
  return MEDIA_FIELD_TYPES.includes(field.type);
}
