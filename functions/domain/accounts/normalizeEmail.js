export default function normalizeEmail(email) {
  return email.trim().toLowerCase();
}
