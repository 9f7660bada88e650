/**
 * Returns a search of all that the database's files can hold. sql.js hides its write-ahead log, so
 * this keeps every page, used or free, of each commit since the log was last emptied.
 */
export function watchDatabaseFiles({ driver }) {
  const { runScript } = driver;
  const pages = () => Buffer.from(driver.exportBytes());
  let versions = [pages()];
  driver.runScript = async (script) => {
    await runScript(script);
    if (script === "commit") versions.push(pages());
    if (script.includes("wal_checkpoint(truncate)")) versions = [pages()];
  };
  return (text) => versions.some((version) => version.includes(text));
}
