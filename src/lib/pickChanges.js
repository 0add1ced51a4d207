/** Returns the entries of `values` that differ from the same field of `document`. */
export default function pickChanges(document, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== document[name]),
  );
}
