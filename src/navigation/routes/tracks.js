import { ROLES } from "@crewline/functions/domain/roles";

import TrackRecordingPill from "~/containers/TrackRecordingPill";
import TrackMap from "~/scenes/TrackMap";
import Tracks from "~/scenes/Tracks";

export default [
  {
    name: "Tracks",
    component: Tracks,
    roles: ROLES,
    titleKey: "tracks.title",
    menu: {
      icon: "map-marker-path",
      roles: ["employee"],
      Accessory: TrackRecordingPill,
    },
  },
  {
    name: "TrackMap",
    component: TrackMap,
    roles: ROLES,
    titleKey: "tracks.track",
    getId: ({ params }) => params.trackId,
  },
];
