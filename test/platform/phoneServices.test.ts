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

/** As strict as the module: a statement ends with its connection, and fails again as it is finalized. */
function connectTo(driver) {
  const own = [];
  return {
    execAsync: driver.runScript,
    async closeAsync() {
      for (const statement of own) statement.isFinalized = true;
      await driver.close();
    },
    async prepareAsync(source) {
      const statement = { source, isFinalized: false, failure: null };
      own.push(statement);
      statements.push(statement);
      return {
        async executeForRawResultAsync(values) {
          if (statement.isFinalized) throw new Error("Access to closed resource");
          const rows = await driver.runQuery(source, values).catch((error) => {
            statement.failure = error;
            throw error;
          });
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          statement.isFinalized = true;
          if (statement.failure) throw new Error("Calling finalizeAsync has failed");
        },
      };
    },
  };
}

let services, driver, statements;
beforeEach(async () => {
  driver = await openMemoryDriver();
  statements = [];
  openDatabaseAsync.mockReset().mockImplementation(async () => connectTo(driver));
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
  expect(statements.filter(({ failure }) => failure)).toMatchObject([{ isFinalized: true }]);
});

test("a statement that is run again is not prepared again", async () => {
  statements.length = 0;

  await services.db.read(listPeople);
  await services.db.read(listPeople);

  expect(statements).toHaveLength(1);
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
