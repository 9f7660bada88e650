const { name, slug, scheme, userInterfaceStyle } = require("../app.json").expo;

// Plugins and asset paths are left out: they would resolve from this folder.
module.exports = { name, slug, scheme, userInterfaceStyle, platforms: ["ios", "android", "web"] };
