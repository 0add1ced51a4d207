export default function createTaskFunctions() {
  return {};
}
