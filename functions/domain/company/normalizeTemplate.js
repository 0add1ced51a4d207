/** Trims the template's text and drops the options of every field that is not a choice. */
export default function normalizeTemplate({ name, fields }) {
  return {
    name: name.trim(),
    fields: fields.map(({ key, label, type, required, options }) => ({
      key,
      label: label.trim(),
      type,
      required,
      options: type === "choice" ? options.map((option) => option.trim()) : [],
    })),
  };
}
