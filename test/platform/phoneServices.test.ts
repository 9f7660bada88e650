import { openDatabaseAsync } from "expo-sqlite";
import { listPeople } from "@/db/people";
import { explainFailure } from "@/domain/failures";
import { createPhoneServices } from "@/platform/phoneServices";
import { openMemoryDriver } from "../../dev/standIns/sqlJsDriver";
import { givenPerson } from "../support/builders";
import { fillDisk } from "../support/services";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  setNotificationCategoryAsync() {},
}));

let services, driver, openStatements;
beforeEach(async () => {
  driver = await openMemoryDriver();
  openStatements = 0;
  openDatabaseAsync.mockReset().mockResolvedValue({
    execAsync: driver.runScript,
    closeAsync: driver.close,
    async prepareAsync(source) {
      openStatements += 1;
      return {
        async executeForRawResultAsync(values) {
          const rows = await driver.runQuery(source, values);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => (openStatements -= 1),
      };
    },
  });
  services = await createPhoneServices();
  await services.db.open();
});

test("the database has its own connection, in the folder that is kept out of backups", () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    "journal.db",
    { useNewConnection: true },
    "file:///documents/journal/",
  );
});

test("photos live in that folder too", () => {
  expect(services.photos.uriOf("photos/a.jpg")).toBe("file:///documents/journal/photos/a.jpg");
});

test("a person is saved and read back through the bundled migrations", async () => {
  await givenPerson(services);

  expect(await services.db.read(listPeople)).toMatchObject([{ name: "Maya" }]);
});

test("a statement that fails is finalized, and its cause comes through", async () => {
  fillDisk({ driver });

  const explanation = await givenPerson(services).catch(explainFailure);

  expect(explanation).toMatch("storage is full");
  expect(openStatements).toBe(0);
});

test("every statement shares one connection", async () => {
  await givenPerson(services);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("after closing, the file is opened anew", async () => {
  await services.db.close();

  await services.db.open();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});
