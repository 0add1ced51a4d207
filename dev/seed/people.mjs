/** By the local part of each e-mail address. */
export const PEOPLE = {
  maya: {
    name: "Maya Reyes",
    role: "employee",
    phone: "+16175550111",
    seenMinutesAgo: 0,
  },
  tom: {
    name: "Tom Berg",
    role: "employee",
    phone: "+16175550112",
    seenMinutesAgo: 2,
  },
  amir: {
    name: "Amir Khan",
    role: "employee",
    phone: "+16175550113",
    seenMinutesAgo: 14,
  },
  jo: {
    name: "Jo Walsh",
    role: "employee",
    phone: "+16175550114",
    seenMinutesAgo: 6,
  },
  lena: { name: "Lena Costa", role: "employee", phone: "+16175550115" },
  dana: { name: "Dana Okafor", role: "dispatcher", phone: "+16175550100" },
  alex: { name: "Alex Morgan", role: "admin", phone: "+16175550101" },
};
