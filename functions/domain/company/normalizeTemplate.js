/** Trims the template's text, and drops blank options and those of a field that is not a choice. */
export default function normalizeTemplate({ name, fields }) {
  return {
    name: name.trim(),
    fields: fields.map(({ key, label, type, required, options }) => ({
      key,
      label: label.trim(),
      type,
      required,
      options:
        type === "choice"
          ? options.map((option) => option.trim()).filter(Boolean)
          : [],
    })),
  };
}
