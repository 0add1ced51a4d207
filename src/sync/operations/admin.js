function defineAdminOperation({ getWrite, ...operation }) {
  return {
    ...operation,
    getGroupKeys: (payload) => [getWrite(payload).path],
    getWrites: (payload) => [getWrite(payload)],
  };
}

export default {
  updateUser: defineAdminOperation({
    callable: "updateUser",
    getInput: ({ userId, changes }) => ({ userId, changes }),
    getWrite: ({ userId, changes }) => ({
      type: "update",
      path: `users/${userId}`,
      data: changes,
    }),
    describeItem: ({ userName }, t) => ({
      icon: "account-edit-outline",
      title: userName,
      detail: t("admin.queue.user"),
    }),
  }),

  // `fields` are the document's fields after `changes`.
  updateCompany: defineAdminOperation({
    callable: "updateCompany",
    getInput: ({ changes }) => ({ changes }),
    getWrite: ({ companyId, fields }) => ({
      type: "update",
      path: `companies/${companyId}`,
      data: fields,
    }),
    describeItem: ({ changes }, t) => ({
      icon: "domain",
      title: t(
        changes.statuses ? "admin.statuses.title" : "admin.company.title",
      ),
      detail: t("admin.queue.company"),
    }),
  }),

  saveFormTemplate: defineAdminOperation({
    callable: "saveFormTemplate",
    getInput: ({ companyId, ...input }) => input,
    getWrite: ({ templateId, ...data }) => ({
      type: "merge",
      path: `formTemplates/${templateId}`,
      data,
    }),
    describeItem: ({ name }, t) => ({
      icon: "file-document-edit-outline",
      title: name,
      detail: t("admin.queue.template"),
    }),
  }),

  saveNfcTag: defineAdminOperation({
    callable: "saveNfcTag",
    getInput: ({ companyId, ...input }) => input,
    getWrite: ({ tagId, ...data }) => ({
      type: "merge",
      path: `nfcTags/${tagId}`,
      data,
    }),
    describeItem: ({ label }, t) => ({
      icon: "nfc",
      title: label,
      detail: t("admin.queue.tag"),
    }),
  }),
};
