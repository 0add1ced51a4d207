/** Every AsyncStorage key is `crewline/<owner>/<section>/<id>`; the owner is a user id or `device`. */
export const DEVICE_OWNER = "device";

export const SECTIONS = {
  // Owned by the device.
  meta: "meta",
  preferences: "preferences",

  // Owned by a user, and deleted on sign-out.
  documents: "documents",
  syncState: "syncState",

  // Owned by a user, and kept for that user's next sign-in.
  queue: "queue",
  notices: "notices",
  formDrafts: "formDrafts",
  pendingCapture: "pendingCapture",
  chatDrafts: "chatDrafts",
  recording: "recording",
  prompts: "prompts",
  unreadable: "unreadable",
};

export function getStorageKey(owner, section, id) {
  return `crewline/${owner}/${section}/${id}`;
}
