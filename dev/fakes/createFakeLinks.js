export default function createFakeLinks() {
  const dialledNumbers = [];
  const openedDirections = [];
  const openedSettings = [];
  let isDiallerAvailable = true;

  async function openSettingsPage(pageName) {
    openedSettings.push(pageName);
  }

  return {
    async dialNumber(phoneNumber) {
      if (isDiallerAvailable) {
        dialledNumbers.push(phoneNumber);
      }
      return isDiallerAvailable;
    },
    openAppSettings: () => openSettingsPage("app"),
    async openDirections({ lat, lng, address }) {
      openedDirections.push(lat === null ? { address } : { lat, lng });
    },

    openSettingsPage,
    getDialledNumbers: () => [...dialledNumbers],
    getOpenedDirections: () => [...openedDirections],
    getOpenedSettings: () => [...openedSettings],
    setDiallerAvailable(isAvailable) {
      isDiallerAvailable = isAvailable;
    },
  };
}
