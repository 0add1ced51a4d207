import * as deployedFunctions from "../../functions/index";
import createFunctions from "../../functions/src/createFunctions";

function listFunctionsWithSecret(secretName) {
  return Object.entries(deployedFunctions)
    .filter(([, { __endpoint }]) =>
      JSON.stringify(__endpoint.secretEnvironmentVariables ?? []).includes(
        secretName,
      ),
    )
    .map(([name]) => name)
    .sort();
}

it("exports every function", () => {
  const secrets = { mailer: [], signInCodeKey: [], pushGateway: [] };

  expect(Object.keys(deployedFunctions).sort()).toEqual(
    Object.keys(createFunctions({ secrets })).sort(),
  );
});

it.each([
  ["SIGN_IN_CODE_KEY", ["requestSignInCode", "verifySignInCode"]],
  ["SMTP_PASSWORD", ["inviteUser", "requestSignInCode", "resendInvitation"]],
  [
    "PUSH_GATEWAY_SECRET",
    [
      "handleMessageWrite",
      "notifyOfProblem",
      "notifyOfTaskChange",
      "registerPushToken",
    ],
  ],
])(
  "binds %s only to the functions that use it",
  (secretName, expectedNames) => {
    expect(listFunctionsWithSecret(secretName)).toEqual(expectedNames);
  },
);
