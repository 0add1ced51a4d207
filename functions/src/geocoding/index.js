import { readFile } from "node:fs/promises";

import {
  MAX_ADDRESS_BATCH_SIZE,
  MAX_QUERY_LENGTH,
} from "../../domain/import/limits.js";
import { DISPATCH_ROLES, ROLES } from "../../domain/roles.js";
import { createObjectSchema } from "../../domain/schemaParts.js";
import defineCallable from "../callable/defineCallable.js";

const OPTIONS = { memory: "512MiB" };
const QUERY_SCHEMA = { type: "string", maxLength: MAX_QUERY_LENGTH };

/** `dependencies.gazetteerFile` is the path or file URL of the gazetteer CSV. */
export default function createGeocodingFunctions(dependencies) {
  let geocoderPromise = null;

  // Every function's instance runs this module, so the index is built on first use.
  function getGeocoder() {
    geocoderPromise ??= loadGeocoder(dependencies.gazetteerFile);
    return geocoderPromise;
  }

  return {
    searchAddresses: defineCallable(dependencies, {
      roles: ROLES,
      options: OPTIONS,
      schema: createObjectSchema({ query: QUERY_SCHEMA }),
      handleRequest: async ({ input, company }) => {
        const { searchAddresses } = await getGeocoder();
        return {
          results: searchAddresses(input.query, getSearchOptions(company)),
        };
      },
    }),

    geocodeAddresses: defineCallable(dependencies, {
      roles: DISPATCH_ROLES,
      options: OPTIONS,
      schema: createObjectSchema({
        queries: {
          type: "array",
          items: QUERY_SCHEMA,
          maxItems: MAX_ADDRESS_BATCH_SIZE,
        },
      }),
      handleRequest: async ({ input, company }) => {
        const { geocodeAddress } = await getGeocoder();
        const options = getSearchOptions(company);
        return {
          matches: input.queries.map((query) => geocodeAddress(query, options)),
        };
      },
    }),
  };
}

function getSearchOptions(company) {
  return { countryCode: company.countryCode ?? undefined };
}

async function loadGeocoder(gazetteerFile) {
  const { createGeocoder } = await import("./createGeocoder.js");
  return createGeocoder(await readFile(gazetteerFile, "utf8"));
}
