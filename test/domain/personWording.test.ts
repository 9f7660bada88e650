import { dayFromText } from "@/domain/days";
import { birthdayToday, describeOverdue, formatDueDate, rowStatus } from "@/domain/personWording";
import { ago, TODAY } from "../support/builders";

test.each([
  [{ rest: null }, ["24 days ago"]],
  [{ rest: null, lastContactDay: null }, ["No contact yet"]],
  [{ rest: "space" }, ["24 days ago", "Reminders paused"]],
  [{ rest: "draft", hasDied: true }, ["24 days ago", "Reminders paused"]],
  [{ rest: "farewell", hasDied: true }, ["In memory"]],
  [{ rest: "farewell" }, []],
])("the row of %j says %j", (person, status) => {
  expect(rowStatus({ lastContactDay: TODAY - 24, ...person }, TODAY)).toEqual(status);
});

describe("a birthday", () => {
  const on = (date, birthday, rest = null) => birthdayToday({ birthday, rest }, dayFromText(date));

  test("gives the age when the year is known", () => {
    expect(on("2027-03-10", "1991-03-10")).toBe("Birthday today, turning 36");
  });

  test("gives no age without a year", () => {
    expect(on("2027-03-10", "--03-10")).toBe("Birthday today");
  });

  test("on 29 February is kept on the 28th in other years", () => {
    expect(on("2027-02-28", "1992-02-29")).toBe("Birthday today, turning 35");
  });

  test("is not mentioned on another day", () => {
    expect(on("2027-03-11", "1991-03-10")).toBeNull();
  });

  test("is not mentioned for someone at rest", () => {
    expect(on("2027-03-10", "1991-03-10", "space")).toBeNull();
  });
});

test.each([
  [0, "Due today"],
  [1, "Due yesterday"],
  [10, "Due 10 days ago"],
  [2839, "Due 7 years ago"],
])("a reminder that is %i days old reads %s", (days, text) => {
  expect(describeOverdue({ dueAt: ago(days) }, TODAY)).toBe(text);
});

test.each([
  ["2027-01-22T12:00", "Friday, January 22"],
  ["2028-01-08T12:00", "January 8, 2028"],
])("on 8 January 2027, a reminder for %s reads %s", (dueAt, text) => {
  expect(formatDueDate({ dueAt: new Date(dueAt) }, dayFromText("2027-01-08"))).toBe(text);
});
