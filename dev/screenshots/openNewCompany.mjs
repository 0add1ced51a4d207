import { getAuth } from "firebase-admin/auth";

import { createEmail } from "../../test/support/mailInbox.mjs";
import runOperatorScript, {
  buildCompanyOptions,
} from "../../test/support/runOperatorScript.mjs";
import { getDatabase } from "./editDocuments.mjs";

/** Resolves to the phone of the admin of a company that has nothing else yet. */
export default async function openNewCompany(openPhone, companyOptions) {
  const login = { email: createEmail(), password: "crewline-demo" };
  await runOperatorScript(
    "createCompany",
    buildCompanyOptions({ ...companyOptions, "admin-email": login.email }),
  );
  const { docs } = await getDatabase()
    .collection("users")
    .where("email", "==", login.email)
    .get();
  await getAuth().createUser({ uid: docs[0].id, ...login });
  return openPhone(login);
}
