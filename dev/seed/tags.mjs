import { SITES } from "./sites.mjs";

export const TAGS = {
  roofHatch: {
    uid: "04A2246B5C1180",
    label: "Roof hatch",
    site: SITES.prospect,
  },
  boilerRoom: {
    uid: "E004010011223344",
    label: "Boiler room",
    site: SITES.magazine,
  },
  chillerPlant: {
    uid: "04C7519A2E6B81",
    label: "Chiller plant",
    site: SITES.main,
  },
};

export default function buildTags({ toId }) {
  return Object.entries(TAGS).map(([key, { uid, label, site }]) => ({
    path: `nfcTags/${toId(key)}`,
    data: { uid, label, lat: site.lat, lng: site.lng, archived: false },
  }));
}
