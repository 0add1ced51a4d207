export function getFormTemplatesQuery(companyId) {
  return {
    collection: "formTemplates",
    where: [["companyId", "==", companyId]],
  };
}

export function getNfcTagsQuery(companyId) {
  return { collection: "nfcTags", where: [["companyId", "==", companyId]] };
}

export function getFormTemplateQuery(templateId) {
  return { collection: "formTemplates", id: templateId };
}

export function getNfcTagQuery(tagId) {
  return { collection: "nfcTags", id: tagId };
}
