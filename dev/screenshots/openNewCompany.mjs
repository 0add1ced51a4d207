import { createEmail, readCode } from "../../test/support/mailInbox.mjs";
import runOperatorScript, {
  buildCompanyOptions,
} from "../../test/support/runOperatorScript.mjs";

/** Resolves to the phone of the admin of a company that has nothing else yet. */
export default async function openNewCompany(openPhone, companyOptions) {
  const email = createEmail();
  await runOperatorScript(
    "createCompany",
    buildCompanyOptions({ ...companyOptions, "admin-email": email }),
  );
  const phone = await openPhone();
  await phone.findById("sign-in-email").fill(email);
  await phone.pressControl("request-code");
  await phone.findById("code-input").waitFor();
  await phone.findById("code-input").fill(await readCode(email));
  await phone.findById("open-menu").waitFor();
  return phone;
}
