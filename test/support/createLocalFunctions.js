import createFunctions from "../../functions/src/createFunctions";
import { adminAuth, adminFirestore } from "./seedCompany";

/**
 * Runs the callables in this process, on the Firestore and Auth emulators, so
 * that calls really overlap and read the clock `getNow`.
 */
export default function createLocalFunctions({ getNow = Date.now } = {}) {
  const sentMail = [];
  const dependencies = {
    firestore: adminFirestore,
    auth: adminAuth,
    secrets: { mailer: [], signInCodeKey: [], pushGateway: [] },
    getSignInCodeKey: () => "test-sign-in-code-key",
    getNow,
    minCodeResponseMs: 0,
    mailer: { sendMail: async (message) => sentMail.push(message) },
  };
  const functionsByName = createFunctions(dependencies);

  function callLocalFunction(user, name, data) {
    return functionsByName[name].run({ auth: user && { uid: user.id }, data });
  }

  /** Starts all `calls` of `[user, name, input]` at once; resolves to their sorted outcomes. */
  async function callConcurrently(calls) {
    const outcomes = await Promise.all(
      calls.map((call) =>
        callLocalFunction(...call).then(
          () => "success",
          (error) => error.details.reason,
        ),
      ),
    );
    return outcomes.sort();
  }

  async function requestCode(email) {
    await callLocalFunction(null, "requestSignInCode", { email });
    return sentMail.at(-1).subject.slice(0, 6);
  }

  return {
    functionsByName,
    callLocalFunction,
    callConcurrently,
    requestCode,
    sentMail,
  };
}
