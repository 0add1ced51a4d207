import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";

const APPEARANCE = {
  recording: { tone: "danger", icon: "record-circle" },
  paused: { tone: "warning", icon: "pause-circle" },
  unfinished: { tone: "warning", icon: "alert-circle" },
};

/** Renders nothing for a stopped track. */
export default function TrackPhasePill({ phase, ...pillProps }) {
  const { t } = useTranslation();
  if (phase === "stopped") return null;

  return (
    <Pill
      {...APPEARANCE[phase]}
      label={t(`tracks.phase.${phase}`)}
      {...pillProps}
    />
  );
}
