import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const APP_DELEGATE = "ios/Stillnear/AppDelegate.swift";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const RELEASE_MANIFEST = "android/app/src/release/AndroidManifest.xml";

let project;

/** Generates both native projects in a scratch copy. It needs neither platform's SDK. */
function prebuild(...options) {
  const template = path.resolve("node_modules/expo/template.tgz");
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install", "--template", template, ...options],
    {
      cwd: project,
      stdio: "pipe",
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
}

const generated = (file) => readFileSync(path.join(project, file), "utf8");
const removalOf = (permission) => `android.permission.${permission}" tools:node="remove"`;

/** The manifests that Gradle merges into a release, but for those of libraries that it downloads. */
function releaseManifests() {
  const ofPackages = Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages)
    .map((folder) => path.join(folder, "android/src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file));
  return [MANIFEST, RELEASE_MANIFEST, ...ofPackages].map(generated);
}

function permissionsLeftIn(manifests) {
  const entries = manifests.join("").match(/<uses-permission[^>]*>/g);
  const nameOf = (entry) => entry.match(/permission\.(\w+)/)[1];
  const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), "stillnear-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    cpSync(name, path.join(project, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  prebuild();
});

afterAll(() => rmSync(project, { recursive: true }));

describe("on iOS", () => {
  test("the journal's folder is excluded from backups before the app starts", () => {
    expect(generated(APP_DELEGATE)).toMatch(
      /didFinishLaunching.*"journal".*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
    );
  });

  test("the app declares a scene, which iOS 27 requires", () => {
    expect(generated("ios/Stillnear/Info.plist")).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/s,
    );
  });

  test("the app's delegate leaves starting React Native to that scene", () => {
    expect(generated(APP_DELEGATE)).toMatch("ExpoAppDelegate, ExpoReactNativeFactoryProvider");
    expect(generated(APP_DELEGATE)).not.toMatch("startReactNative");
  });

  test("the release writes its source map apart from the bytecode", () => {
    expect(generated("ios/Stillnear.xcodeproj/project.pbxproj")).toMatch("SOURCEMAP_FILE = ");
  });

  test("there is no push entitlement", () => {
    expect(generated("ios/Stillnear/Stillnear.entitlements")).not.toMatch("aps-environment");
  });

  test.each(["NSPhotoLibraryUsageDescription", "NSFaceIDUsageDescription"])(
    "%s is in our own words",
    (key) => {
      expect(generated("ios/Stillnear/Info.plist")).toMatch(
        new RegExp(`${key}</key>\\s*<string>Stillnear `),
      );
    },
  );

  test("neither camera nor microphone is asked for", () => {
    expect(generated("ios/Stillnear/Info.plist")).not.toMatch(/NSCamera|NSMicrophone/);
  });

  test("the build fails if the exclusion has nowhere to go", () => {
    const original = generated(APP_DELEGATE);
    writeFileSync(
      path.join(project, APP_DELEGATE),
      original.replace("didFinishLaunchingWithOptions launchOptions", "renamed launchOptions"),
    );

    expect(() => prebuild("--platform", "ios", "--no-clean")).toThrow(
      "exclude the journal from iCloud",
    );

    writeFileSync(path.join(project, APP_DELEGATE), original);
  });
});

describe("on Android", () => {
  test("backup is off, and the extraction rules are named", () => {
    expect(generated(MANIFEST)).toMatch('android:allowBackup="false"');
    expect(generated(MANIFEST)).toMatch('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test("the rules keep files out of the cloud, and leave direct transfer alone", () => {
    const rules = generated("android/app/src/main/res/xml/data_extraction_rules.xml");

    expect(rules).toMatch(
      /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/s,
    );
    expect(rules).not.toMatch("device-transfer");
  });

  test.each(["INTERNET", "SYSTEM_ALERT_WINDOW"])(
    "%s is removed from the release alone",
    (permission) => {
      expect(generated(RELEASE_MANIFEST)).toMatch(removalOf(permission));
      expect(generated(MANIFEST)).not.toMatch(removalOf(permission));
    },
  );

  test("the release and its packages ask for these permissions and no others", () => {
    expect(permissionsLeftIn(releaseManifests())).toEqual([
      "ACCESS_NETWORK_STATE",
      "DETECT_SCREEN_CAPTURE",
      "POST_NOTIFICATIONS",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test.each(["CAMERA", "RECORD_AUDIO", "READ_MEDIA_IMAGES"])("%s is blocked", (permission) => {
    expect(generated(MANIFEST)).toMatch(removalOf(permission));
  });

  test.each(["DETECT_SCREEN_CAPTURE", "READ_EXTERNAL_STORAGE"])(
    "%s is not blocked",
    (permission) => {
      expect(generated(MANIFEST)).not.toMatch(removalOf(permission));
    },
  );
});
