const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

// The folder's name must match the one that src/platform/phoneServices.ts opens.
const EXCLUDE_FROM_ICLOUD = `
    // Keeps the journal out of iCloud and computer backups.
    do {
      var journalFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("journal", isDirectory: true)
      try FileManager.default.createDirectory(at: journalFolder, withIntermediateDirectories: true)
      var journalValues = URLResourceValues()
      journalValues.isExcludedFromBackup = true
      try journalFolder.setResourceValues(journalValues)
    } catch {
      NSLog("Stillnear could not exclude its journal from backups: %@", error.localizedDescription)
    }
`;

const START_OF_LAUNCH = /didFinishLaunchingWithOptions[^)]*\)\s*->\s*Bool\s*\{/;

const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

// With no rule for <device-transfer>, a direct move to a new phone carries everything.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n")}
  </cloud-backup>
</data-extraction-rules>
`;

// Only the release loses these: a debug build needs them to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!START_OF_LAUNCH.test(contents)) {
      throw new Error(
        "The AppDelegate has no Swift launch method to exclude the journal from iCloud in.",
      );
    }
    if (contents.includes(EXCLUDE_FROM_ICLOUD)) return mod;
    mod.modResults.contents = contents.replace(
      START_OF_LAUNCH,
      (start) => start + EXCLUDE_FROM_ICLOUD,
    );
    return mod;
  });
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

function withoutGoogleBackup(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:allowBackup"] = "false";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
}

function withAndroidFile(config, { file, contents }) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, "app/src", file);
      mkdirSync(path.dirname(target), { recursive: true });
      writeFileSync(target, contents);
      return mod;
    },
  ]);
}

/** List it before expo-notifications: mods run last to first, and this undoes one of theirs. */
module.exports = function withPrivateData(config) {
  return withPlugins(config, [
    withoutICloudBackup,
    withoutPushEntitlement,
    withoutGoogleBackup,
    [
      withAndroidFile,
      { file: "main/res/xml/data_extraction_rules.xml", contents: EXTRACTION_RULES },
    ],
    [withAndroidFile, { file: "release/AndroidManifest.xml", contents: RELEASE_MANIFEST }],
  ]);
};
