import normalizeTemplate from "@crewline/functions/domain/company/normalizeTemplate";
import findTemplateErrors from "@crewline/functions/domain/forms/findTemplateErrors";
import { set } from "react-hook-form";

/** A react-hook-form resolver for the checks that the server applies to a template. */
export default function createTemplateResolver(getErrorMessage) {
  return function resolveTemplate(values) {
    const errors = {};
    for (const error of findTemplateErrors(normalizeTemplate(values))) {
      // react-hook-form keeps an error of a whole array under its `root`.
      const path = error.path === "fields" ? "fields.root" : error.path;
      set(errors, path, { type: "refused", message: getErrorMessage(error) });
    }
    return { values, errors };
  };
}
