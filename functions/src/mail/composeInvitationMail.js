const ROLE_PHRASES = {
  employee: "a field employee",
  dispatcher: "a dispatcher",
  admin: "an admin",
};

export default function composeInvitationMail({ user, inviter, company }) {
  return {
    to: user.email,
    subject: `Join ${company.name} on Crewline`,
    text: [
      `Hello ${user.name},`,
      "",
      `${inviter.name} has added you to ${company.name} on Crewline as ${ROLE_PHRASES[user.role]}.`,
      "",
      "To sign in:",
      "1. Open the Crewline app on your phone.",
      `2. Enter ${user.email} and tap "E-mail me a one-time code".`,
      "3. Enter the code that we send you.",
      "",
      `Don't have the app yet? Ask ${inviter.name} (${inviter.email}) for the download link.`,
    ].join("\n"),
  };
}
