const { makeConfig } = require("@lingui/conf");

// English is the only locale, so messages stay in the bundle and there is no catalog to keep up.
const linguiConfig = makeConfig({ locales: ["en"], sourceLocale: "en" });

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [["@lingui/babel-plugin-lingui-macro", { descriptorFields: "message", linguiConfig }]],
};
