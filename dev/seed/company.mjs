import {
  DEFAULT_STATUSES,
  toStatusFields,
} from "@crewline/functions/domain/company/statuses";

export default function buildCompany({ companyId, timeline }) {
  const data = {
    name: "Northside Heating",
    ...toStatusFields(DEFAULT_STATUSES),
    countryCode: "US",
    // The schedule follows this machine's clock, so the server's text does too.
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    dispatchPhone: "+1 617 555 0100",
    active: true,
    seatLimit: 12,
    createdAt: timeline.toInstant("09:00", -90),
  };
  return [{ path: `companies/${companyId}`, data }];
}
