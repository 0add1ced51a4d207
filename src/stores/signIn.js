import normalizeEmail from "@crewline/functions/domain/accounts/normalizeEmail";
import { createStore } from "zustand/vanilla";

// Covers a cold start and the SMTP exchange.
const CODE_CALL_OPTIONS = { timeoutMs: 30_000 };

/** The one-time code and the password. `resendAt` is when the next code can be requested. */
export default function createSignInStore({ adapters, network }) {
  return createStore((set) => ({
    resendAt: 0,

    /** A rate-limited request resolves too: an earlier code is in the user's inbox. */
    async requestCode(email) {
      const { retryAfterMs } = await network
        .callFunction(
          "requestSignInCode",
          { email: normalizeEmail(email) },
          CODE_CALL_OPTIONS,
        )
        .catch((error) => {
          if (error.reason !== "tooManyCodeRequests") {
            throw error;
          }
          return error.values;
        });
      set({ resendAt: adapters.clock.getNow() + retryAfterMs });
    },

    /** Resolves to the token for `signInWithToken`. */
    async verifyCode(email, code) {
      const { token } = await network.callFunction(
        "verifySignInCode",
        { email, code },
        CODE_CALL_OPTIONS,
      );
      return token;
    },

    signInWithToken: network.auth.signInWithToken,
    setPassword: network.auth.setPassword,
  }));
}
