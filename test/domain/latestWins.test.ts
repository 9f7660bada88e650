import { createLatestWins } from "@/state/latestWins";

let writes, status, writer;
beforeEach(() => {
  writes = [];
  writer = createLatestWins(
    (value) => new Promise((succeed, fail) => writes.push({ value, succeed, fail })),
    (state) => ({ status } = state),
  );
});

async function letLastWrite(end) {
  writes.at(-1)[end]();
  await new Promise(process.nextTick);
}

test("of the values that arrive during a write, only the last is written", async () => {
  ["T", "Th", "Tha"].forEach(writer.save);

  await letLastWrite("succeed");

  expect(writes.map(({ value }) => value)).toEqual(["T", "Tha"]);
});

test("it is not saved while a later value waits", async () => {
  ["T", "Th"].forEach(writer.save);

  await letLastWrite("succeed");

  expect(status).toBe("saving");
});

test("a failure that a later value makes good is no failure", async () => {
  ["T", "Th"].forEach(writer.save);

  await letLastWrite("fail");
  await letLastWrite("succeed");

  expect(status).toBe("saved");
});

test("flushing says when the latest value could not be written", async () => {
  writer.save("T");
  const flushed = writer.flush();

  await letLastWrite("fail");

  expect([await flushed, status]).toEqual([false, "failed"]);
});

test("flushing tries a failed value again", async () => {
  writer.save("T");
  await letLastWrite("fail");

  const flushed = writer.flush();
  await letLastWrite("succeed");

  expect([await flushed, writes.length]).toEqual([true, 2]);
});
