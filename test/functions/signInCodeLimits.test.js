import {
  CODE_LIFETIME_MS,
  RESEND_INTERVAL_MS,
} from "../../functions/domain/accounts/signInCode";
import createLocalFunctions from "../support/createLocalFunctions";
import { createEmail, getWrongCode } from "../support/mailInbox.mjs";
import { seedCompany } from "../support/seedCompany";

let company;
let email;
let now = Date.now();

const { callLocalFunction, callConcurrently, requestCode } =
  createLocalFunctions({ getNow: () => now });

const verifyCode = (code) =>
  callLocalFunction(null, "verifySignInCode", { email, code });
const repeatCall = (count, name, input) =>
  Array(count).fill([null, name, input]);

function advanceClock(durationMs) {
  now += durationMs;
}

beforeAll(async () => {
  company = await seedCompany();
});
beforeEach(async () => {
  ({ email } = await company.addUser());
});

describe("lifetime", () => {
  it("accepts a code just before 10 minutes", async () => {
    const code = await requestCode(email);
    advanceClock(CODE_LIFETIME_MS - 1);

    await expect(verifyCode(code)).resolves.toHaveProperty("token");
  });

  it("refuses a code after 10 minutes", async () => {
    const code = await requestCode(email);
    advanceClock(CODE_LIFETIME_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({
      details: { reason: "codeExpired" },
    });
  });

  it("accepts one of several concurrent uses of a code", async () => {
    const code = await requestCode(email);

    const outcomes = await callConcurrently(
      repeatCall(3, "verifySignInCode", { email, code }),
    );

    expect(outcomes).toEqual(["codeExpired", "codeExpired", "success"]);
  });
});

describe("attempts", () => {
  async function enterWrongCode(code, count) {
    for (const call of repeatCall(count, "verifySignInCode", {
      email,
      code: getWrongCode(code),
    })) {
      await callConcurrently([call]);
    }
  }

  it("accepts the correct code as the fifth attempt", async () => {
    const code = await requestCode(email);
    await enterWrongCode(code, 4);

    await expect(verifyCode(code)).resolves.toHaveProperty("token");
  });

  it("refuses the correct code as the sixth attempt", async () => {
    const code = await requestCode(email);
    await enterWrongCode(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({
      details: { reason: "tooManyCodeAttempts" },
    });
  });

  it("counts each of several concurrent attempts", async () => {
    const code = await requestCode(email);
    await enterWrongCode(code, 2);

    const outcomes = await callConcurrently(
      repeatCall(4, "verifySignInCode", { email, code: getWrongCode(code) }),
    );

    expect(outcomes).toEqual([
      "tooManyCodeAttempts",
      "tooManyCodeAttempts",
      "wrongCode",
      "wrongCode",
    ]);
  });

  it("allows new attempts with a new code", async () => {
    await enterWrongCode(await requestCode(email), 5);
    advanceClock(RESEND_INTERVAL_MS);

    await expect(verifyCode(await requestCode(email))).resolves.toHaveProperty(
      "token",
    );
  });
});

describe("requests", () => {
  it("refuses a second request within 30 seconds and reports the delay", async () => {
    await requestCode(email);
    advanceClock(10_000);

    await expect(requestCode(email)).rejects.toMatchObject({
      details: {
        reason: "tooManyCodeRequests",
        values: { retryAfterMs: 20_000 },
      },
    });
  });

  it("accepts one of several concurrent requests, also for an unknown address", async () => {
    const outcomes = await callConcurrently(
      repeatCall(3, "requestSignInCode", { email: createEmail() }),
    );

    expect(outcomes).toEqual([
      "success",
      "tooManyCodeRequests",
      "tooManyCodeRequests",
    ]);
  });

  it("refuses the sixth request within an hour", async () => {
    for (let index = 0; index < 5; index += 1) {
      await requestCode(email);
      advanceClock(RESEND_INTERVAL_MS);
    }

    await expect(requestCode(email)).rejects.toMatchObject({
      details: { reason: "tooManyCodeRequests" },
    });
  });

  it("allows a request right after a sign-in", async () => {
    await verifyCode(await requestCode(email));

    expect(await requestCode(email)).toMatch(/^\d{6}$/);
  });
});
