import { createContext, use } from "react";

export const EmployeeContext = createContext(null);

/** The `userId` of the page's employee, with the selected `day` and `isToday`. */
export function useEmployeePage() {
  return use(EmployeeContext);
}
