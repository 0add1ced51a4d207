/** Loads libphonenumber-js on first use, which keeps it out of every cold start. */
export default async function parsePhone({ company }, text) {
  if (!text) {
    return null;
  }
  const { default: normalizePhone } =
    await import("../../domain/accounts/normalizePhone.js");
  return normalizePhone(text, company.countryCode);
}
