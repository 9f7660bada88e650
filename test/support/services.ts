import { createNodeServices } from "../../dev/standIns/nodeServices";

/** A Wednesday. */
export const NOW = "2027-03-10T12:00";

export async function createTestServices({ now = NOW } = {}) {
  const services = await createNodeServices(now);
  for (const call of Object.keys(services.device)) jest.spyOn(services.device, call);
  return services;
}

export const select = (services, sql, ...values) => services.driver.runQuery(sql, values);

export async function countRows(services, table) {
  const [[count]] = await select(services, `select count(*) from ${table}`);
  return count;
}

export async function countStatements(services, work) {
  const runQuery = jest.spyOn(services.driver, "runQuery");
  await work();
  const count = runQuery.mock.calls.length;
  runQuery.mockRestore();
  return count;
}

/** Makes the matching statements fail as on a full disk. Returns how to free the space again. */
export function fillDisk(services, statements = /^\s*(insert|update|delete)/) {
  const { runQuery } = services.driver;
  services.driver.runQuery = (sql, values) =>
    statements.test(sql)
      ? Promise.reject(new Error("database or disk is full"))
      : runQuery(sql, values);
  return () => (services.driver.runQuery = runQuery);
}
