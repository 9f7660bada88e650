import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, pick, settle, tap, type } from "../support/app";
import { givenPerson, profileOf } from "../support/builders";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

describe("a birthday", () => {
  async function saved(birthday, steps) {
    const maya = await givenPerson(services, { birthday });
    await openApp(services, { url: `/people/${maya}/edit` });
    await steps();
    await tap("Save");
    return (await profileOf(services, maya)).birthday;
  }

  const toggleYear = () => tap("I don’t know the year", "checkbox");

  test("gets no year from unticking “I don’t know the year”", async () => {
    expect(await saved("--03-14", toggleYear)).toBe("--03-14");
  });

  test("gets the year that is then picked", async () => {
    expect(
      await saved("--03-14", () => toggleYear().then(() => pick("Birthday", "1988-03-14"))),
    ).toBe("1988-03-14");
  });

  test("keeps its year when the box is ticked and unticked", async () => {
    expect(await saved("1990-03-14", () => toggleYear().then(toggleYear))).toBe("1990-03-14");
  });
});

describe("an unexpected error in a save", () => {
  const error = new TypeError("undefined is not a function");
  let listener;
  beforeEach(async () => {
    services.errors.onError((listener = jest.fn()));
    await openApp(services, { url: "/people/new" });
    services.newId = () => {
      throw error;
    };
    await type("Name", "Maya");
    await tap("Save");
  });

  test("is not blamed on storage", () => {
    expect(
      screen.getByText("Something went wrong, and that did not finish. Please try again."),
    ).toBeVisible();
  });

  test("is reported", () => {
    expect(listener).toHaveBeenCalledWith(error);
  });
});

test("a failure's message goes when the action then succeeds", async () => {
  jest.spyOn(services.db, "write");
  await openApp(services, { url: "/settings" });
  services.db.write.mockRejectedValueOnce(new Error("The volume “Data” is out of space."));
  await tap("Crash reports", "switch");
  expect(screen.getByText(/storage is full/)).toBeVisible();

  await tap("Crash reports", "switch");

  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test("six quick taps on the slide time's plus reach the most", async () => {
  await openApp(services, { url: "/settings" });

  for (let taps = 0; taps < 6; taps += 1) {
    fireEvent.press(screen.getByRole("button", { name: "One second more" }), {
      timeStamp: taps * 100,
      nativeEvent: { pageX: 9, pageY: 9 },
    });
  }
  await settle();

  expect(screen.getByText("10 seconds")).toBeVisible();
});
