import DomainError from "../../domain/DomainError.js";
import findUserByEmail from "./findUserByEmail.js";

// Each check reads in `context.transaction`, so concurrent calls cannot both pass it.

function queryActiveUsers({ firestore, company }) {
  return firestore
    .collection("users")
    .where("companyId", "==", company.id)
    .where("active", "==", true);
}

export async function countActiveUsers(context) {
  const snapshot = await context.transaction.get(
    queryActiveUsers(context).select(),
  );
  return snapshot.size;
}

export async function assertSeatAvailable(context) {
  const { seatLimit } = context.company;
  const activeCount = await countActiveUsers(context);
  if (activeCount >= seatLimit) {
    throw new DomainError(
      "seatLimitReached",
      `activeCount ${activeCount} has reached seatLimit ${seatLimit}`,
      { count: seatLimit },
    );
  }
}

export async function assertNotLastAdmin(context, user) {
  if (user.role !== "admin" || !user.active) {
    return;
  }
  const admins = await context.transaction.get(
    queryActiveUsers(context).where("role", "==", "admin").limit(2),
  );
  if (admins.size < 2) {
    throw new DomainError(
      "lastAdmin",
      `user ${user.id} is the only active admin`,
    );
  }
}

export async function assertEmailAvailable(context, email) {
  const user = await findUserByEmail(context, email);
  if (!user) {
    return;
  }
  if (user.companyId !== context.company.id) {
    throw new DomainError(
      "emailUnavailable",
      `email ${email} belongs to a user of another company`,
    );
  }
  throw new DomainError(
    user.active ? "duplicateUser" : "duplicateInactiveUser",
    `email ${email} belongs to user ${user.id}`,
    { name: user.name },
  );
}
