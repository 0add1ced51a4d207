import {
  buildDayTask,
  buildMember,
} from "../../../test/support/builders/dispatchBuilders";
import buildTeam from "./buildTeam";
import searchTeam from "./searchTeam";

const listMemberIds = ({ rows }) => rows.map(({ member }) => member.id);

test("gives a deactivated employee a row only on a day with tasks", () => {
  const members = [
    buildMember("ann"),
    buildMember("bob", { active: false }),
    buildMember("cy", { active: false }),
  ];
  const tasks = [buildDayTask("done", { assigneeId: "bob", status: "done" })];

  expect(listMemberIds(buildTeam(members, tasks))).toEqual(["ann", "bob"]);
});

test("matches a task by its assignee's name and its title together", () => {
  const tasks = [
    buildDayTask("Chiller", { assigneeId: "Zoë" }),
    buildDayTask("Boiler", { assigneeId: "Zoë" }),
    buildDayTask("Chiller pump", { assigneeId: "Tom" }),
  ];
  const team = buildTeam([buildMember("Tom"), buildMember("Zoë")], tasks);

  const { rows } = searchTeam(team, "chill zoe");

  expect(rows.map(({ matchingTasks }) => matchingTasks)).toEqual([[tasks[0]]]);
});
