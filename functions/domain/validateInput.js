import Ajv from "ajv";

import DomainError from "./DomainError.js";

// Ajv compiles a schema object on first use and caches the result.
const ajv = new Ajv({ allowUnionTypes: true });

/** Throws a DomainError that names the first field of `input` to violate `schema`. */
export default function validateInput(schema, input) {
  if (!ajv.validate(schema, input)) {
    throw new DomainError(
      "invalidInput",
      ajv.errorsText(ajv.errors, { dataVar: "input" }),
    );
  }
}
