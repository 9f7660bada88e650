const { withXcodeProject } = require("expo/config-plugins");

/** Keeps debug information out of the iOS release's bytecode, as Android does by default. */
module.exports = function withSeparateSourceMap(config) {
  return withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty("SOURCEMAP_FILE", '"$(SRCROOT)/main.jsbundle.map"', "Release");
    return mod;
  });
};
