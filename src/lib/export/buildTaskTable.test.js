import i18n from "~/i18n";

import {
  buildTask,
  buildTemplateField,
} from "../../../test/support/builders/taskBuilders";
import buildTaskTable from "./buildTaskTable";

function buildResponse(taskId, field, value, userId = "maya") {
  return {
    id: `${taskId}_${userId}`,
    submitted: true,
    templateId: "template",
    templateName: "Check",
    fields: [buildTemplateField({ key: "field", label: "Result", ...field })],
    values: { field: value },
  };
}

function buildTable(taskIds, responses) {
  const tasks = taskIds.map((id) => ({
    ...buildTask({ assigneeId: "maya" }),
    id,
  }));
  return buildTaskTable(
    { tasks, responses, users: [], history: [] },
    0,
    i18n.t,
  );
}

test.each([
  ["number", 0, 0],
  ["bool", false, "No"],
  ["text", null, null],
  ["photo", [{ fileName: "a.jpg" }, { fileName: "b.jpg" }], "a.jpg, b.jpg"],
  ["nfc", { uid: "04A2", tagLabel: "Roof hatch" }, "Roof hatch"],
])("writes a %s answer", (type, value, expectedCell) => {
  const [, row] = buildTable(["a"], [buildResponse("a", { type }, value)]);

  expect(row.at(-1)).toBe(expectedCell);
});

test("gives a reworded question its own column", () => {
  const table = buildTable(
    ["a", "b"],
    [
      buildResponse("a", { type: "text" }, "fine"),
      buildResponse("b", { type: "text", label: "Fault" }, "leak"),
    ],
  );

  expect(table.map((row) => row.slice(-2))).toEqual([
    ["Check: Result", "Check: Fault"],
    ["fine", null],
    [null, "leak"],
  ]);
});

test("leaves out a previous assignee's answers", () => {
  const [, row] = buildTable(
    ["a"],
    [buildResponse("a", { type: "text" }, "stale", "tom")],
  );

  expect(row).not.toContain("stale");
});
