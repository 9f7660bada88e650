import { createKey } from "@/actions/backup/backupKey";
import { saveBackup } from "@/actions/backup/saveBackup";
import { KEY_COST } from "@/domain/backup/keyCost";
import { Cancelled } from "@/domain/backup/steps";
import { givenPerson } from "../support/builders";
import { backUp, checkFolder, PASSPHRASE } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";
import { givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

/** A press on Cancel during this step. Like a real one, it arrives only if the work pauses. */
function pressingCancelDuring(name) {
  let isPressed = false;
  return (step) => {
    if (step.name !== name) return;
    if (isPressed) throw new Cancelled();
    setTimeout(() => (isPressed = true));
  };
}

test("Cancel can be pressed while a key is being made", async () => {
  services.cipher.keyCost = { ...KEY_COST, p: 4 };

  const making = createKey(services, PASSPHRASE, pressingCancelDuring("key"));

  await expect(making).rejects.toThrow("Cancelled");
});

describe("with thousands of records, Cancel can be pressed", () => {
  beforeEach(async () => {
    const items = Array(1000).fill("Thanks");
    await givenTracker(services, { items });
    await givenTracker(services, { items });
  });

  test.each(["writing", "reading"])(
    "while a backup is %s them, which leaves no folder",
    async (step) => {
      const { folder, files } = services.backupFolders;

      const saving = saveBackup(services, folder, null, pressingCancelDuring(step));

      await expect(saving).rejects.toThrow("Cancelled");
      expect(files.size).toBe(0);
    },
  );

  test("while they are checked for a restore", async () => {
    await backUp(services);

    await expect(checkFolder(services, pressingCancelDuring("reading"))).rejects.toThrow(
      "Cancelled",
    );
  });
});

describe("a photo is done with before the next is read", () => {
  let events;
  beforeEach(async () => {
    events = [];
    await givenPhotos(services, await givenPerson(services), 3);
  });

  function watch(store, name, event) {
    const call = store[name].bind(store);
    store[name] = (path, bytes) => {
      if (path.startsWith("photos/")) events.push(event);
      return call(path, bytes);
    };
  }

  test("in a backup", async () => {
    watch(services.photos, "read", "read");
    watch(services.backupFolders.files, "set", "write");

    await backUp(services);

    expect(events).toEqual(["read", "write", "read", "write", "read", "write"]);
  });

  test("in the check before a restore", async () => {
    await backUp(services);
    watch(services.backupFolders.staging, "take", "read");
    watch(services.backupFolders.staging, "put", "write");

    await checkFolder(services);

    expect(events).toEqual(["read", "write", "read", "write", "read", "write"]);
  });
});
