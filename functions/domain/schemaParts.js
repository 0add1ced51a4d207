const MAX_INSTANT_MS = Date.UTC(2100, 0, 1);

export const ID_SCHEMA = {
  type: "string",
  pattern: "^[A-Za-z0-9][\\w-]{0,199}$",
};
export const INSTANT_SCHEMA = {
  type: "integer",
  minimum: 0,
  maximum: MAX_INSTANT_MS,
};
export const LAT_SCHEMA = { type: "number", minimum: -90, maximum: 90 };
export const LNG_SCHEMA = { type: "number", minimum: -180, maximum: 180 };

export function allowNull(schema) {
  return { ...schema, type: [schema.type, "null"] };
}

/** An object with exactly `properties`, all required unless `required` lists fewer. */
export function createObjectSchema(
  properties,
  required = Object.keys(properties),
) {
  return { type: "object", properties, required, additionalProperties: false };
}
