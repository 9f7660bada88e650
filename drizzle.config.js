module.exports = {
  dialect: "sqlite",
  casing: "snake_case",
  schema: "./src/db/schema/index.ts",
  out: "./src/db/migrations",
};
