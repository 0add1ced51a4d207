import { COLUMNS } from "@crewline/functions/domain/import/columns";
import uuid from "react-native-uuid";

// Changing this value, or COLUMNS, makes every earlier import look new.
const ID_NAMESPACE = "7b0f6c0e-52d4-4a6b-9c57-1f3e8a2d90c4";

/** The same parsed row always gets the same id in a company, and the server skips an id that exists. */
export default function getImportedTaskId(companyId, row) {
  const content = JSON.stringify(COLUMNS.map((column) => row[column]));
  return `${companyId}-${uuid.v5(content, ID_NAMESPACE)}`;
}
