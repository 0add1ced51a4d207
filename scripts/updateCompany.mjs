import { countActiveUsers } from "../functions/src/accounts/membershipChecks.js";
import { parseSeatLimit, runOperatorCommand } from "./operatorCommand.mjs";

const USAGE = `Changes a company's seat limit, or suspends or resumes it.

npm run company:update -- --project PROJECT_ID --company COMPANY_ID [--seats 40] [--suspend | --resume]`;

function parseChanges({ seats, suspend, resume }) {
  if (suspend && resume) {
    throw new Error("--suspend and --resume exclude each other");
  }
  if (seats === undefined && !suspend && !resume) {
    throw new Error("pass --seats, --suspend or --resume");
  }
  return {
    ...(seats !== undefined && { seatLimit: parseSeatLimit(seats) }),
    ...(suspend && { active: false }),
    ...(resume && { active: true }),
  };
}

function updateCompany(firestore, values) {
  const changes = parseChanges(values);
  const companyRef = firestore.collection("companies").doc(values.company);

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(companyRef);
    if (!snapshot.exists) {
      throw new Error(`company ${values.company} does not exist`);
    }
    const company = { ...snapshot.data(), ...changes, id: snapshot.id };
    const activeCount = await countActiveUsers({
      firestore,
      transaction,
      company,
    });
    if (changes.seatLimit < activeCount) {
      throw new Error(
        `--seats ${changes.seatLimit} is below the company's ${activeCount} active users`,
      );
    }
    transaction.update(companyRef, changes);
    return `${company.name} is ${company.active ? "active" : "suspended"}, with ${activeCount} of ${company.seatLimit} seats in use`;
  });
}

await runOperatorCommand({
  usage: USAGE,
  options: {
    company: { type: "string" },
    seats: { type: "string" },
    suspend: { type: "boolean" },
    resume: { type: "boolean" },
  },
  requiredNames: ["company"],
  execute: updateCompany,
});
