module.exports = {
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/db/schema",
  out: "./src/db/migrations",
};
