const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY = 'apply from: "../../plugins/release.gradle"';

/** Adds `release.gradle` to the generated Android project. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });
