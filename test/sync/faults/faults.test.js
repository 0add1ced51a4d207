import fs from "node:fs";

import fc from "fast-check";

import { PORTS } from "../../../dev/ports.mjs";
import faultsByName from "./faults";
import runRound from "./runRound";
import startCallableServer from "./startCallableServer";

const SEED = Number(process.env.FAULT_SEED ?? 1);
const ACTION_COUNT = Number(process.env.FAULT_ACTION_COUNT ?? 100);
const MAX_ROUND_ACTION_COUNT = 250;
// A round mostly waits for timeouts and backoff.
const CONCURRENT_ROUND_COUNT = 8;
const ROUND_TIMEOUT_MS = 600_000;
const ROUND_COUNT = Math.ceil(ACTION_COUNT / MAX_ROUND_ACTION_COUNT);
// Enough steps for a round's actions, after faults, recoveries and refused actions.
const ROUND_STEP_COUNT = MAX_ROUND_ACTION_COUNT * 3;

const stepArbitrary = fc.noBias(
  fc.record({
    // Index 0 is the dispatcher.
    actorIndex: fc.constantFrom(0, 1, 1, 2, 2),
    kind: fc.oneof(
      { weight: 33, arbitrary: fc.constant("action") },
      { weight: 3, arbitrary: fc.constant("fault") },
      { weight: 6, arbitrary: fc.constant("recovery") },
    ),
    faultName: fc.constantFrom(...Object.keys(faultsByName)),
    seed: fc.nat(),
    pauseMs: fc.nat(250),
  }),
);
const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: ROUND_STEP_COUNT,
  maxLength: ROUND_STEP_COUNT,
});

// A loss that shows only once is still a loss.
jest.retryTimes(0);

let callableServer;
beforeAll(async () => {
  callableServer = await startCallableServer();
});
afterAll(() => callableServer?.stop());

test(
  "no accepted action is lost, duplicated or reordered under faults",
  async () => {
    // The faults make the app and the Firebase SDK log.
    jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(console, "error").mockImplementation(() => {});
    const total = {
      actionCount: 0,
      faultCount: 0,
      lostKeys: [],
      duplicatedKeys: [],
      violations: [],
    };

    const rounds = fc
      .sample(stepsArbitrary, { seed: SEED, numRuns: ROUND_COUNT })
      .entries();

    async function runRemainingRounds() {
      for (const [index, steps] of rounds) {
        const remainingCount = ACTION_COUNT - index * MAX_ROUND_ACTION_COUNT;
        const round = await runRound(steps, {
          actionCount: Math.min(MAX_ROUND_ACTION_COUNT, remainingCount),
          ports: { ...PORTS, functions: callableServer.port },
        });
        total.actionCount += round.actionCount;
        total.faultCount += round.faultCount;
        ["lostKeys", "duplicatedKeys", "violations"].forEach((name) =>
          total[name].push(...round[name]),
        );
        if (process.env.FAULT_RESULT_FILE) {
          fs.writeFileSync(
            process.env.FAULT_RESULT_FILE,
            JSON.stringify(total),
          );
        }
      }
    }
    await Promise.all(
      Array.from({ length: CONCURRENT_ROUND_COUNT }, runRemainingRounds),
    );

    expect(total).toMatchObject({
      actionCount: ACTION_COUNT,
      lostKeys: [],
      duplicatedKeys: [],
      violations: [],
    });
  },
  ROUND_COUNT * ROUND_TIMEOUT_MS,
);
