import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "~/components/FeedbackProvider";
import useActions from "~/hooks/useActions";
import useAdapters from "~/hooks/useAdapters";
import useLocationIssue from "~/hooks/useLocationIssue";
import useNow from "~/hooks/useNow";
import usePosition from "~/hooks/usePosition";
import useRunAction from "~/hooks/useRunAction";
import { MINUTE_MS } from "~/lib/time";
import { useTheme } from "~/theme";

import PositionDot from "./PositionDot";

const STALE_FIX_AGE_MS = 2 * MINUTE_MS;

/** The phone's position as map shapes, and the actions that need it. */
export default function useOwnPosition({ isEnabled }) {
  const { t } = useTranslation();
  const { map } = useTheme();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const runAction = useRunAction();
  const issue = useLocationIssue();
  const { resolveIssue } = useActions("permissions");
  const { getBestFix } = useActions("position");
  const fix = usePosition({ mode: "high", isEnabled });
  const nowMs = useNow();

  const isStale = fix !== null && nowMs - fix.at > STALE_FIX_AGE_MS;
  const view = useMemo(() => <PositionDot isStale={isStale} />, [isStale]);

  /** Without `requiredFix`, offers the remedy if there is one, or else says why. */
  function runOrExplain(action, requiredFix, messageKey) {
    if (requiredFix) {
      haptics.playFeedback("selection");
      action(requiredFix);
    } else if (issue === "foreground" || issue === "service") {
      runAction(() => resolveIssue(issue));
    } else {
      showToast(t(messageKey));
    }
  }

  const shape = fix && { id: "position", lat: fix.lat, lng: fix.lng };
  const accessibilityLabel = t(isStale ? "map.lastPosition" : "map.position");
  const colors = {
    fillColor: map.accuracyFill,
    strokeColor: map.accuracyStroke,
  };

  return {
    fix,
    markers: fix ? [{ ...shape, view, accessibilityLabel, zIndex: 0 }] : [],
    circles: fix?.accuracyM
      ? [{ ...shape, ...colors, radiusM: fix.accuracyM }]
      : [],
    runWithFix: (action) => runOrExplain(action, fix, "map.noPosition"),
    runWithAccurateFix: (action) =>
      runOrExplain(action, getBestFix(), "map.noAccuratePosition"),
  };
}
