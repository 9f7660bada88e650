const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_ZONE = "Europe/Berlin";

/** Gives tests `setTimeZone`. Inside Jest's sandbox, setting TZ would change only a copy of it. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_ZONE;
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = DEFAULT_ZONE;
  }
};
