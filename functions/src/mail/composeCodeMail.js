import { CODE_LIFETIME_MINUTES } from "../../domain/accounts/signInCode.js";

export default function composeCodeMail({ email, code }) {
  return {
    to: email,
    subject: `${code} is your Crewline code`,
    text: [
      `Your Crewline sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Never share it: nobody from your company or from Crewline will ask for it.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}
