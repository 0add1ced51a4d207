const createAppConfig = require("../app.config");

const PRODUCTION_ENV = {
  NODE_ENV: "production",
  FIREBASE_API_KEY: "api-key",
  FIREBASE_PROJECT_ID: "project-id",
  FIREBASE_APP_ID: "app-id",
  GOOGLE_MAPS_ANDROID_API_KEY: "maps-key",
};

function createConfigWithEnv(env) {
  jest.replaceProperty(process, "env", env);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

test("gives a development build without variables a Maps key that prevents a crash", () => {
  const { plugins } = createConfigWithEnv({});
  const [, options] = plugins.find(([name]) => name === "react-native-maps");
  expect(options.androidGoogleMapsApiKey).toBeTruthy();
});

test.each([
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_APP_ID",
  "GOOGLE_MAPS_ANDROID_API_KEY",
])("names %s when a production build lacks it", (name) => {
  expect(() => createConfigWithEnv({ ...PRODUCTION_ENV, [name]: "" })).toThrow(
    `requires ${name}.`,
  );
});

test("passes the Firebase options to the app", () => {
  expect(createConfigWithEnv(PRODUCTION_ENV).extra.firebaseOptions).toEqual({
    apiKey: "api-key",
    projectId: "project-id",
    appId: "app-id",
  });
});
