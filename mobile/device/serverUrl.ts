import Constants from "expo-constants";

/** Set by app.config.ts. */
export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;
