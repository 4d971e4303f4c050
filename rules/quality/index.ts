export * from "./core";
export * from "./criteria";
export * from "./gauge";
export * from "./lots";
export * from "./percentWithinLimits";
export * from "./retests";
export * from "./shifts";
export * from "./verdict";
