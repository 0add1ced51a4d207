/** The OS permission store that the location, media, audio and notification fakes share. */
export default function createFakePermissions({ settings }) {
  const promptedNames = [];

  const getPermission = (name) =>
    settings.get(`permission:${name}`) ?? {
      status: settings.get("permissionStatus"),
      canAskAgain: true,
    };

  function setStatus(name, status, { canAskAgain = true } = {}) {
    settings.set(`permission:${name}`, { status, canAskAgain });
  }

  return {
    getPermission,
    setStatus,
    isGranted: (name) => getPermission(name).status === "granted",

    async requestPermission(name) {
      const { status, canAskAgain } = getPermission(name);
      if (status !== "granted" && canAskAgain) {
        promptedNames.push(name);
        const answer = settings.get(`promptAnswer:${name}`) ?? "granted";
        // Android stops prompting after the second denial.
        setStatus(name, answer, {
          canAskAgain: answer === "granted" || status !== "denied",
        });
      }
      return getPermission(name);
    },

    setPromptAnswer(name, status) {
      settings.set(`promptAnswer:${name}`, status);
    },
    getPromptedNames: () => [...promptedNames],
  };
}
