import { setTimeout as delay } from "node:timers/promises";

import { toDateKey } from "~/lib/time";

import { buildTemplateField } from "../../support/builders/taskBuilders";
import { seedCompany } from "../../support/seedCompany";
import plannersByRole from "./actions";
import createActor, { KILLED } from "./createActor";
import createLedger from "./createLedger";
import createProject from "./createProject";
import faultsByName from "./faults";
import readServerState from "./readServerState";
import { expectViewToEqualServer, settleActor } from "./settleActor";
import {
  findMissingFiles,
  findRepeatedCalls,
  findRepeatedFiles,
  findViolations,
  listEvidenceKeys,
} from "./verifyOutcome";

const TASK_CALL_TYPES = ["updateTask", "cancelTask", "deleteTask", "waiveScan"];

/** Runs the first planner from `seed` on that applies. Resolves to whether the app accepted the action. */
async function runAction(
  { actor, company, ledger, callsByOperationId },
  { marker, seed },
) {
  const scope = actor.getScope();
  if (!scope) {
    return false;
  }
  const { user, phone } = actor;
  const planners = plannersByRole[user.role];
  const context = {
    scope,
    user,
    phone,
    company,
    marker,
    seed: Math.floor(seed / planners.length),
  };
  const plan = [...planners.slice(seed % planners.length), ...planners]
    .map((planAction) => planAction(context))
    .find(Boolean);

  const outcome = await actor.runUntilKilled(plan.runAction).catch((error) => {
    // An error with a reason is on screen, and the action is not accepted.
    if (!error.reason) {
      throw error;
    }
    return error;
  });
  for (const { id, type, payload } of scope.queue.getItems()) {
    if (TASK_CALL_TYPES.includes(type)) {
      callsByOperationId.set(`${user.id}_${id}`, payload);
    }
  }
  if (outcome instanceof Error) {
    return false;
  }
  if (plan.key) {
    ledger[outcome === KILLED ? "recordInterrupted" : "recordAccepted"](
      plan.key,
    );
  }
  return outcome !== KILLED;
}

/** Runs `steps` in a new project until `actionCount` actions are accepted, then checks the outcome. */
export default async function runRound(steps, { actionCount, ports }) {
  const { projectId, firestore, flushSnapshots, deleteProject } =
    createProject();
  const company = await seedCompany({}, firestore);
  company.scheduledDate = toDateKey(Date.now());
  company.tag = await company.addTag();
  company.template = await company.addTemplate({
    fields: [
      buildTemplateField({ type: "text" }),
      buildTemplateField({ key: "photos", type: "photo", required: false }),
    ],
  });
  const actors = await Promise.all(
    [company.dispatcher, company.employee, company.colleague].map((user) =>
      createActor(user, { ports, projectId }),
    ),
  );
  const round = {
    company,
    ledger: createLedger(),
    callsByOperationId: new Map(),
  };
  const counts = { actionCount: 0, faultCount: 0 };

  try {
    for (const [
      index,
      { actorIndex, kind, faultName, seed, pauseMs },
    ] of steps.entries()) {
      const actor = actors[actorIndex];
      await actor.restartIfClosed();
      if (kind === "fault") {
        await faultsByName[faultName]({ actor, company, seed });
        counts.faultCount += 1;
      } else if (kind === "recovery") {
        actor.endFaults({ deliversLate: seed % 2 === 0 });
      } else if (
        await runAction({ ...round, actor }, { marker: String(index), seed })
      ) {
        counts.actionCount += 1;
      }
      if (counts.actionCount === actionCount) {
        break;
      }
      await delay(pauseMs);
    }

    await Promise.all(actors.map((actor) => settleActor(actor, round.ledger)));
    const server = await readServerState(firestore);
    await flushSnapshots([
      "tasks",
      `threads/${company.employee.id}/messages`,
      `threads/${company.colleague.id}/messages`,
    ]);
    await Promise.all(
      actors.map((actor) => expectViewToEqualServer(actor, company, server)),
    );
    const { lostKeys, duplicatedKeys } = round.ledger.compareWithEvidence(
      listEvidenceKeys(server, round.callsByOperationId),
    );
    return {
      ...counts,
      lostKeys: [...lostKeys, ...findMissingFiles(server)],
      duplicatedKeys: [
        ...duplicatedKeys,
        ...findRepeatedFiles(server),
        ...findRepeatedCalls(
          server,
          round.callsByOperationId,
          company.dispatcher.id,
        ),
      ],
      violations: findViolations(server),
    };
  } finally {
    await Promise.all(actors.map((actor) => actor.close()));
    await deleteProject();
  }
}
