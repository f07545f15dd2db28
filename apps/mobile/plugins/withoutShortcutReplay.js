const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const forgetOldShortcut = `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromRecents || savedInstanceState != null) && intent.action == "expo.modules.quickactions.SHORTCUT") {
      intent.action = android.content.Intent.ACTION_MAIN
    }
`;

/**
 * Android restores a killed app with the intent that first opened it. If that was the clock-in
 * shortcut, expo-quick-actions would report it again, and clock the worker in unasked.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: forgetOldShortcut,
      anchor: /override fun onCreate\(/,
      offset: 1,
      tag: 'without-shortcut-replay',
      comment: '//',
    }).contents;
    return mod;
  });
