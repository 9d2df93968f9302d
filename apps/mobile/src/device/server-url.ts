import Constants from "expo-constants";

/** In development the API is taken to run on the computer that serves the bundle. */
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";

export const serverUrl: string =
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:4000`;
