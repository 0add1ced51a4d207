export default function createAccountFunctions() {
  return {};
}
