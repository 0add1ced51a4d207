import normalizeTemplate from "../../domain/company/normalizeTemplate.js";
import DomainError from "../../domain/DomainError.js";
import findTemplateErrors from "../../domain/forms/findTemplateErrors.js";
import saveCompanyDocument from "./saveCompanyDocument.js";

export default async function saveFormTemplate(context) {
  const { templateId, archived } = context.input;
  const template = normalizeTemplate(context.input);
  const [error] = findTemplateErrors(template);
  if (error) {
    throw new DomainError(
      error.reason,
      `input.${error.path} violates ${error.reason}`,
      error.values,
    );
  }
  await saveCompanyDocument(context, `formTemplates/${templateId}`, {
    ...template,
    archived,
  });
}
