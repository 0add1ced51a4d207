// Coordinates are approximate, and the contacts are fictional.
export const DEPOT = { lat: 42.3671, lng: -71.1058 };

export const SITES = {
  broadway: {
    address: "210 Broadway, Cambridge",
    lat: 42.3662,
    lng: -71.0929,
    contactName: "Priya Nair",
    contactPhone: "(617) 555-0131",
  },
  prospect: {
    address: "45 Prospect St, Cambridge",
    lat: 42.3665,
    lng: -71.1032,
    contactName: "Carl Jensen",
    contactPhone: "(617) 555-0142",
  },
  magazine: {
    address: "18 Magazine St, Cambridge",
    lat: 42.3641,
    lng: -71.1063,
    contactName: "Ruth Adler",
    contactPhone: "(617) 555-0157",
  },
  brattle: {
    address: "40 Brattle St, Cambridge",
    lat: 42.3736,
    lng: -71.1215,
    contactName: "Owen Price",
    contactPhone: "(617) 555-0163",
  },
  main: { address: "700 Main St, Cambridge", lat: 42.3628, lng: -71.0946 },
  hampshire: {
    address: "147 Hampshire St, Cambridge",
    lat: 42.3702,
    lng: -71.0966,
  },
  binney: { address: "225 Binney St, Cambridge", lat: 42.3667, lng: -71.0858 },
  oxford: { address: "24 Oxford St, Cambridge", lat: 42.3784, lng: -71.1161 },
  river: { address: "340 River St, Cambridge", lat: 42.3619, lng: -71.1139 },
  cambridge: {
    address: "1493 Cambridge St, Cambridge",
    lat: 42.3749,
    lng: -71.1044,
  },
  sidney: { address: "20 Sidney St, Cambridge", lat: 42.3622, lng: -71.0998 },
};
