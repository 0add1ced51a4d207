export default function createAdminFunctions() {
  return {};
}
