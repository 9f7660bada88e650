import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_MEGABYTES = 6;
const NOT_FOR_PHONES = /^\/?(dev|test)\/|node_modules\/(sql\.js|react-native-web)\//;

// Hermes's compiler has no build for Linux on Arm.
const canCompile = !(process.platform === "linux" && process.arch === "arm64");

execSync(`expo export -p ios -p android --source-maps ${canCompile ? "" : "--no-bytecode"}`, {
  stdio: "inherit",
});

for (const platform of ["ios", "android"]) {
  const folder = path.join("dist/_expo/static/js", platform);
  const [name = ""] = readdirSync(folder).filter((file) => !file.endsWith(".map"));
  const bundle = path.join(folder, name);

  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] };
  if (!sources.includes("/src/App.tsx")) throw new Error(`The ${platform} bundle lacks the app.`);
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);

  const megabytes = statSync(bundle).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, with nothing from dev/ or test/`);
  if (megabytes > MAX_MEGABYTES) throw new Error(`The limit is ${MAX_MEGABYTES} MB.`);
}
