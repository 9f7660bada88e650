import tables from "./0000_tables.sql";
import singleRows from "./0001_single_rows.sql";
import secondRelease from "./0002_second_release.sql";

/** In order. A database's `user_version` is the number of these that it has had. */
export const migrations: readonly string[] = [tables, singleRows, secondRelease];
