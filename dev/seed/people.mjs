/** By the local part of each e-mail address. */
export const PEOPLE = {
  maya: {
    name: "Maya Reyes",
    role: "employee",
    phone: "+1 617 555 0111",
    seenMinutesAgo: 0,
  },
  tom: {
    name: "Tom Berg",
    role: "employee",
    phone: "+1 617 555 0112",
    seenMinutesAgo: 2,
  },
  amir: {
    name: "Amir Khan",
    role: "employee",
    phone: "+1 617 555 0113",
    seenMinutesAgo: 14,
  },
  jo: {
    name: "Jo Walsh",
    role: "employee",
    phone: "+1 617 555 0114",
    seenMinutesAgo: 6,
  },
  lena: { name: "Lena Costa", role: "employee", phone: "+1 617 555 0115" },
  dana: { name: "Dana Okafor", role: "dispatcher", phone: "+1 617 555 0100" },
  alex: { name: "Alex Morgan", role: "admin", phone: "+1 617 555 0101" },
};
