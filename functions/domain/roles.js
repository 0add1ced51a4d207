export const ROLES = ["employee", "dispatcher", "admin"];
export const DISPATCH_ROLES = ["dispatcher", "admin"];
export const ADMIN_ROLES = ["admin"];

export function canDispatch(user) {
  return DISPATCH_ROLES.includes(user.role);
}
