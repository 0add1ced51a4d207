import useUserScope from "./useUserScope";

/** Whose tasks a query covers. An employee always gets their own; a dispatcher gets `assigneeId`'s, or the company's. */
export default function useTaskOwner(assigneeId) {
  const { id, companyId, role } = useUserScope().getUser();
  const isEmployee = role === "employee";
  return { companyId, assigneeId: isEmployee ? id : assigneeId, isEmployee };
}
