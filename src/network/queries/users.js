export function getUserQuery(userId) {
  return { collection: "users", id: userId };
}

export function getCompanyQuery(companyId) {
  return { collection: "companies", id: companyId };
}

/** Every user of the company, active or not. Only dispatchers may run it. */
export function getCompanyUsersQuery(companyId) {
  return { collection: "users", where: [["companyId", "==", companyId]] };
}
