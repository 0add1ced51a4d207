import { useTranslation } from "react-i18next";

import useAdapters from "~/hooks/useAdapters";
import useRunAction from "~/hooks/useRunAction";
import buildGpx, { GPX_MIME_TYPE } from "~/lib/export/buildGpx";
import { useFormatters } from "~/lib/format";
import { toDateKey, toTimeKey } from "~/lib/time";

import getStopName from "./getStopName";

export default function useShareTrack({ track, owner, points, stops }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { files, sharing } = useAdapters();
  const runAction = useRunAction();

  return () =>
    runAction(() => {
      const { startedAt } = track;
      const gpx = buildGpx({
        name: t("tracks.map.gpxName", {
          name: owner?.name ?? t("tracks.track"),
          date: formatDate(startedAt),
        }),
        points,
        stops: stops.map((stop) => ({ ...stop, name: getStopName(stop, t) })),
      });
      const fileName = `track-${toDateKey(startedAt)}-${toTimeKey(startedAt).replace(":", "")}.gpx`;
      return sharing.shareFile(files.writeCacheText(fileName, gpx), {
        mimeType: GPX_MIME_TYPE,
        dialogTitle: t("tracks.map.share"),
      });
    });
}
