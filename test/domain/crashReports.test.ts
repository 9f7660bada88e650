import { assert, property, string } from "fast-check";
import { crashReportOf } from "@/domain/crashReports";

function hermesError(message) {
  const stack = [
    `TypeError: ${message}`,
    "    at saveLetter (address at /var/app/main.jsbundle:1:2345)",
    "    at apply (native)",
  ].join("\n");
  return Object.assign(new TypeError(message), { stack });
}

const REPORT = { type: "TypeError", frames: ["saveLetter main.jsbundle:1:2345"] };

test("a quoted line that looks like a frame is left out", () => {
  expect(
    crashReportOf(hermesError("Failed query\nparams: We met\n    at Maya (home:8:30)")),
  ).toEqual(REPORT);
});

test("the report is the same whatever the message says", () => {
  assert(
    property(string({ unit: "binary" }), (text) => {
      expect(crashReportOf(hermesError(`params: ${text}`))).toEqual(REPORT);
    }),
  );
});

test("a thrown text is reported by its type alone", () => {
  expect(crashReportOf("Dear Dad")).toEqual({ type: "string", frames: [] });
});

test("a stack in which the message cannot be found is dropped whole", () => {
  const error = Object.assign(hermesError("Dear Rose"), { message: "Reworded" });

  expect(crashReportOf(error).frames).toEqual([]);
});

test("a report keeps 30 frames of an endless recursion", () => {
  const error = Object.assign(new Error("Deep"), {
    stack: `Error: Deep${"\n    at main.jsbundle:10:20".repeat(100)}`,
  });

  expect(crashReportOf(error).frames).toEqual(Array(30).fill("main.jsbundle:10:20"));
});
