import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { givenPerson } from "../support/builders";
import { givenCaptionedPhotos } from "../support/photos";
import { gesture } from "../support/photoScreens";
import { createTestServices } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  await givenCaptionedPhotos(services, maya, ["Pier", "Shed"]);
  await openApp(services, { url: `/people/${maya}` });
  await tap("Shed");
});

async function removeTheOneInView() {
  await tap("Edit photo");
  await tap("Remove photo");
}

test("a tapped photo opens with its caption and date", () => {
  expect(screen.getByTestId("gesture-area")).toHaveTextContent("Shed2 of 2 · July 14, 2019");
});

test("it is shown whole, at its full size", () => {
  expect(screen.getAllByTestId("picture").at(-1).props).toMatchObject({
    contentFit: "contain",
    enforceEarlyResizing: false,
  });
});

test.each([
  ["to the right goes back one", 120, "Pier"],
  ["past the last stays there", -120, "Shed"],
])("a swipe %s", async (_what, translationX, caption) => {
  await gesture("photo-swipe", [{ translationX }]);

  expect(screen.getByText(caption)).toBeVisible();
});

test("Edit changes the photo in view, and returns to it", async () => {
  await tap("Previous photo");
  await tap("Edit photo");
  await type("Caption", "Whitby pier");

  await tap("Save");

  expect(screen.getByTestId("gesture-area")).toHaveTextContent(/^Whitby pier1 of 2/);
});

test("removing it moves on to its neighbour", async () => {
  await removeTheOneInView();

  expect(screen.getByTestId("gesture-area")).toHaveTextContent(/^Pier1 of 1/);
});

test("removing the last one left returns to the person", async () => {
  await removeTheOneInView();

  await removeTheOneInView();

  expect(screen).toHavePathname(`/people/${maya}`);
});
