export * from "./archiveMoments";
export * from "./archiveNotes";
export * from "./contacts";
export * from "./core";
export * from "./reminders";
export * from "./reports";
export * from "./settings";
export * from "./trackers";
