// `day` is relative to today, and timeline.mjs shifts today's times. Each person's tasks are in time order.
// prettier-ignore
export const SCHEDULE = [
  { assignee: "maya", day: -2, time: "09:00-10:30", site: "oxford", status: "done", title: "Bleed radiators" },
  { assignee: "maya", day: -2, time: "11:00-13:00", site: "brattle", status: "done", title: "Replace zone valve" },
  { assignee: "maya", day: -1, time: "08:00-09:15", site: "hampshire", status: "done", title: "Annual furnace service" },
  { assignee: "maya", day: -1, time: "09:45-11:30", site: "main", status: "done", title: "Clean condenser coils" },
  { assignee: "maya", day: -1, time: "12:00-13:00", site: "sidney", status: "accepted", title: "Replace circulator pump", problem: { problemKind: "partsNeeded", note: "The flange is 1¼ in and I only have 1 in." } },
  { assignee: "maya", day: -1, time: "14:00-15:00", site: "river", status: "done", title: "Fit smart thermostat" },
  { assignee: "maya", time: "08:00-09:15", site: "broadway", status: "done", title: "Replace air filters", template: "checklist", description: "Second and third floors. Filters are in the basement store." },
  { assignee: "maya", time: "10:15-11:30", site: "prospect", status: "en_route", title: "Inspect rooftop unit", template: "inspection", tag: "roofHatch", description: "Tenants report a rattle at start-up. Check the belt and the fan bearings." },
  { assignee: "maya", time: "11:45-12:45", site: "magazine", status: "accepted", title: "Boiler pressure check", tag: "boilerRoom", description: "Use the side door. The pressure drops overnight." },
  { assignee: "maya", time: "12:30-13:15", status: "new", title: "Call parts supplier", description: "Ask when the 1¼ in pump flange arrives." },
  { assignee: "maya", time: "13:30-14:45", site: "brattle", status: "new", title: "Recalibrate thermostats", template: "checklist" },
  { assignee: "maya", status: "new", title: "Restock the van" },
  { assignee: "maya", day: 1, time: "09:00-11:00", site: "binney", status: "new", title: "Commission heat pump", template: "inspection" },
  { assignee: "maya", day: 1, time: "13:00-14:00", site: "cambridge", status: "new", title: "Test CO detectors" },
  { assignee: "maya", day: 2, time: "08:30-12:00", site: "oxford", status: "new", title: "Flush heating loop" },

  { assignee: "tom", day: -1, time: "08:30-11:00", site: "binney", status: "done", title: "Balance supply air" },
  { assignee: "tom", day: -1, time: "11:30-14:00", site: "cambridge", status: "done", title: "Replace igniter" },
  { assignee: "tom", time: "08:00-08:45", site: "sidney", status: "done", title: "Reset boiler lockout" },
  { assignee: "tom", time: "09:00-10:00", site: "hampshire", status: "done", title: "Clear condensate drain" },
  { assignee: "tom", time: "10:15-12:00", site: "main", status: "in_progress", title: "Service chiller", tag: "chillerPlant", scannedTag: "boilerRoom" },
  { assignee: "tom", time: "12:30-14:00", site: "binney", status: "new", title: "Replace damper motor" },
  { assignee: "tom", day: 1, time: "10:00-12:00", site: "river", status: "new", title: "Install water heater" },

  { assignee: "amir", time: "08:00-08:40", site: "oxford", status: "done", title: "Check steam traps" },
  { assignee: "amir", time: "09:00-09:30", site: "brattle", status: "done", title: "Replace thermostat battery" },
  { assignee: "amir", time: "09:45-10:20", site: "river", status: "done", title: "Relight pilot" },
  { assignee: "amir", time: "12:00-13:15", site: "cambridge", status: "accepted", title: "Seal duct joints" },

  { assignee: "jo", time: "08:30-10:00", site: "cambridge", status: "done", title: "Descale humidifier" },
  { assignee: "jo", time: "10:30-11:30", site: "binney", status: "in_progress", title: "Replace blower belt" },
  { assignee: "jo", time: "12:00-13:00", site: "hampshire", status: "cancelled", title: "Quote for new furnace" },
  { assignee: "jo", time: "13:30-14:30", site: "sidney", status: "new", title: "Inspect flue" },

  { assignee: "lena", day: -1, time: "13:00-15:30", site: "magazine", status: "done", title: "Replace expansion tank" },
  { assignee: "lena", time: "13:00-14:00", site: "oxford", status: "new", title: "Service radiant floor" },
  { assignee: "lena", time: "14:15-15:00", site: "broadway", status: "new", title: "Read gas meters" },

  { time: "13:00-14:30", site: "river", status: "new", title: "No heat in unit 3B", description: "The tenant is home all day." },
];
