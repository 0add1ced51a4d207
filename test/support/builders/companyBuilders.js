export function buildCompany(overrides = {}) {
  return {
    name: "Northside Heating",
    statuses: ["On the way", "Lunch", "Working", "Off duty"],
    statusKinds: {
      "On the way": "travel",
      Lunch: "break",
      Working: "work",
      "Off duty": "offDuty",
    },
    countryCode: "US",
    timeZone: "America/New_York",
    dispatchPhone: "+16175550100",
    active: true,
    seatLimit: 25,
    createdAt: 1_800_000_000_000,
    ...overrides,
  };
}

export function buildUser(overrides = {}) {
  return {
    companyId: "company",
    name: "Maya Reyes",
    email: "maya@northside.example",
    previousNames: [],
    phone: null,
    role: "employee",
    active: true,
    invitationState: "accepted",
    currentStatus: null,
    statusAt: null,
    lastLat: null,
    lastLng: null,
    lastAccuracyM: null,
    lastPositionAt: null,
    lastSeenAt: null,
    isRecording: false,
    ...overrides,
  };
}
