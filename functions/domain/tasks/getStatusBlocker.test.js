import { buildTask } from "../../../test/support/builders/taskBuilders";
import getStatusBlocker from "./getStatusBlocker.js";

test.each([
  [{ status: "new" }, "accepted", null],
  [{ status: "new" }, "en_route", "invalidTransition"],
  [{ status: "done" }, "in_progress", "invalidTransition"],
  [{ status: "new" }, "cancelled", "invalidTransition"],
  [{ status: "new", deletedAt: 1000 }, "accepted", "invalidTransition"],
  [{ status: "accepted", nfcTagId: "tag" }, "en_route", null],
  [{ status: "en_route", nfcTagId: "tag" }, "in_progress", "scanRequired"],
  [
    { status: "en_route", nfcTagId: "tag", nfcHistoryId: "scan" },
    "in_progress",
    null,
  ],
  [
    { status: "en_route", nfcTagId: "tag", nfcWaivedBy: "dana" },
    "in_progress",
    null,
  ],
  [{ status: "in_progress" }, "done", null],
])("%j to %s gives %s", (fields, toStatus, expectedBlocker) => {
  expect(getStatusBlocker(buildTask(fields), toStatus)).toBe(expectedBlocker);
});

test.each([
  [null, "formRequired"],
  [{ submitted: false }, "formRequired"],
  [{ submitted: true }, null],
])(
  "done with a template and response %j gives %s",
  (formResponse, expectedBlocker) => {
    const task = buildTask({
      status: "in_progress",
      formTemplateId: "template",
    });

    expect(getStatusBlocker(task, "done", formResponse)).toBe(expectedBlocker);
  },
);
