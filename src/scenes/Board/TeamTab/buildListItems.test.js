import buildTeam from "~/lib/dispatch/buildTeam";
import searchTeam from "~/lib/dispatch/searchTeam";

import { buildDayTask } from "../../../../test/support/builders/dispatchBuilders";
import { buildOverviewItems, buildSearchItems } from "./buildListItems";

describe("a cancelled task without an assignee", () => {
  const openTask = buildDayTask("Boiler");
  const cancelledTask = buildDayTask("Chiller", { status: "cancelled" });
  const team = buildTeam([], [openTask, cancelledTask]);

  test("is not offered for assigning", () => {
    const items = buildOverviewItems({
      team,
      attentionItems: [],
      expandedSections: {},
    });

    expect(items.filter(({ type }) => type === "unassigned")).toMatchObject([
      { value: openTask },
    ]);
  });

  test("is found by a search", () => {
    const items = buildSearchItems(searchTeam(team, "chiller"));

    expect(items.at(-1)).toMatchObject({ task: cancelledTask });
  });
});
