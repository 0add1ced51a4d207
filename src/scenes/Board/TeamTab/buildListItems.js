import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import { compareTasks } from "~/lib/tasks/dayRules";

const COLLAPSED_ROW_COUNT = 3;

function buildTitle(section, count, isCollapsible = false) {
  return {
    type: "title",
    key: `title-${section}`,
    section,
    count,
    isCollapsible,
  };
}

function buildMemberItem({ member, tasks }) {
  return { type: "member", key: member.id, userId: member.id, tasks };
}

function buildSection(section, items) {
  return items.length > 0 ? [buildTitle(section, items.length), ...items] : [];
}

/** One list item per row, so that a long card is virtualized too. `isFirst` and `isLast` round its corners. */
function buildCardSection(section, values, isExpanded) {
  if (values.length === 0) {
    return [];
  }
  // A button that would hide a single row takes that row's space for nothing.
  const isCollapsible = values.length > COLLAPSED_ROW_COUNT + 1;
  const visibleValues =
    isCollapsible && !isExpanded
      ? values.slice(0, COLLAPSED_ROW_COUNT)
      : values;
  const rows = visibleValues.map((value) => ({
    type: section,
    key: `${section}-${value.id}`,
    value,
  }));
  if (isCollapsible) {
    rows.push({
      type: "toggle",
      key: `toggle-${section}`,
      section,
      isExpanded,
      count: values.length,
    });
  }
  return [
    buildTitle(section, values.length, isCollapsible),
    ...rows.map((row, index) => ({
      ...row,
      segment: { isFirst: index === 0, isLast: index === rows.length - 1 },
    })),
  ];
}

export function buildOverviewItems({ team, attentionItems, expandedSections }) {
  return [
    { type: "totals", key: "totals" },
    ...buildCardSection(
      "attention",
      attentionItems,
      expandedSections.attention,
    ),
    ...buildCardSection(
      "unassigned",
      team.unassignedTasks.filter(isTaskOpen),
      expandedSections.unassigned,
    ),
    ...(team.rows.length === 0 ? [{ type: "emptyTeam", key: "empty" }] : []),
    ...buildSection("people", team.rows.map(buildMemberItem)),
  ];
}

export function buildSearchItems({ rows, unassignedTasks }) {
  const matches = [
    ...unassignedTasks.map((task) => ({ task, assigneeName: null })),
    ...rows.flatMap(({ member, matchingTasks }) =>
      matchingTasks.map((task) => ({ task, assigneeName: member.name })),
    ),
  ].sort((left, right) => compareTasks(left.task, right.task));
  return [
    ...buildSection(
      "people",
      rows.filter(({ isNameMatch }) => isNameMatch).map(buildMemberItem),
    ),
    ...buildSection(
      "tasks",
      matches.map((match) => ({ type: "task", key: match.task.id, ...match })),
    ),
  ];
}
