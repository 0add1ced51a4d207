import { useState } from "react";

import FormField from "~/containers/FormField";

/** The cards of `fields` as an employee sees them. Answers are not kept, and pickers and scans are off. */
export default function FormPreview({ fields }) {
  return fields.map((field) => (
    <PreviewField key={`${field.key}-${field.type}`} field={field} />
  ));
}

function PreviewField({ field }) {
  const [value, setValue] = useState(null);
  return <FormField field={field} value={value} onChange={setValue} />;
}
