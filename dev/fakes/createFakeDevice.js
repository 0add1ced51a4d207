import packageJson from "../../package.json";

export default function createFakeDevice({ settings }) {
  let isSplashScreenVisible = true;

  return {
    appVersion: packageJson.version,
    platform: settings.get("platform"),
    getLocale: () => settings.get("locale"),
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },

    isSplashScreenVisible: () => isSplashScreenVisible,
    setLocale(locale) {
      settings.set("locale", { ...settings.get("locale"), ...locale });
    },
  };
}
