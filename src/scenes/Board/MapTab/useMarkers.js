import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/shallow";

import MapPin from "~/components/MapPin";
import { TASK_STATUS_APPEARANCE } from "~/components/statusAppearance";
import { getLastPosition, isPositionFresh } from "~/lib/dispatch/presence";
import { useFormatters } from "~/lib/format";

import MemberPin from "./MemberPin";

/** Returns `getView(id, Component, props)`. The native map redraws a marker whose element is new, so equal props reuse it. */
function createViewCache() {
  const viewsById = new Map();
  return function getView(id, Component, props) {
    if (!shallow(viewsById.get(id)?.props, props)) {
      viewsById.set(id, <Component {...props} />);
    }
    return viewsById.get(id);
  };
}

export default function useMarkers({
  people,
  tasks,
  selectedId,
  nowMs,
  onSelect,
}) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const [getView] = useState(createViewCache);

  const taskMarkers = useMemo(
    () =>
      tasks.map(({ id, lat, lng, title, status }) => ({
        id,
        lat,
        lng,
        accessibilityLabel: `${title}, ${t(`common.taskStatus.${status}`)}`,
        icon: TASK_STATUS_APPEARANCE[status].icon,
        view: getView(id, MapPin, {
          ...TASK_STATUS_APPEARANCE[status],
          isSelected: id === selectedId,
        }),
        onPress: () => onSelect(id),
      })),
    [getView, onSelect, selectedId, t, tasks],
  );

  const personMarkers = useMemo(
    () =>
      people.map((person) => {
        const { id, name } = person;
        const { lat, lng, at } = getLastPosition(person);
        const age = formatAge(at, nowMs);
        const isFresh = isPositionFresh(person, nowMs);
        return {
          id,
          lat,
          lng,
          accessibilityLabel: t(
            `board.map.${isFresh ? "position" : "oldPosition"}`,
            { name, age },
          ),
          name,
          isFresh,
          icon: "account-outline",
          anchor: "bottom",
          zIndex: id === selectedId ? 2 : 1,
          view: getView(id, MemberPin, {
            name,
            label: age,
            isFresh,
            isSelected: id === selectedId,
          }),
          onPress: () => onSelect(id),
        };
      }),
    [formatAge, getView, nowMs, onSelect, people, selectedId, t],
  );

  const describeGroup = useCallback(
    (members) => {
      const label = t("board.map.group", { count: members.length });
      const [first, second] = members;
      return {
        accessibilityLabel: t("board.map.groupLabel", {
          label,
          names: members.map(({ name }) => name).join(", "),
        }),
        anchor: "bottom",
        zIndex: 1,
        view: getView(`group-${first.id}`, MemberPin, {
          name: first.name,
          secondName: second.name,
          label,
          isFresh: members.some(({ isFresh }) => isFresh),
        }),
      };
    },
    [getView, t],
  );

  return { taskMarkers, personMarkers, describeGroup };
}
