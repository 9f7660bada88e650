import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { OpeningFailed } from "@/components/common/OpeningFailed";
import { openDatabase } from "@/db/database";
import { openApp } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices, fillDisk } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("a journal from a newer version asks for an update", async () => {
  const error = await openDatabase(services.driver, []).catch((cause) => cause);

  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <OpeningFailed error={error} />
    </SafeAreaInsetsContext>,
  );

  expect(await screen.findByText(/Update the app to open it/)).toBeVisible();
});

test("nothing of the journal shows while the lock setting cannot be read", async () => {
  await givenPerson(services);
  fillDisk(services, /from "settings"/);

  await openApp(services);

  expect(screen.getByText("Your journal could not be opened")).toBeVisible();
  expect(screen.queryByText("Maya")).toBeNull();
});

test("a full phone still opens the journal for reading", async () => {
  await givenPerson(services);
  fillDisk(services, /"scored_on" =/);

  await openApp(services);

  expect(screen.getByText("Maya")).toBeVisible();
});

test("a link that leads nowhere says so", async () => {
  await openApp(services, { url: "/nowhere" });

  expect(screen.getByText("That link does not lead anywhere in Stillnear.")).toBeVisible();
});
