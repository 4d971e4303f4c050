import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Tackline preview",
  slug: "tackline-preview",
  platforms: ["web"],
};

export default config;
