const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const isShortcut = 'intent.action == "expo.modules.quickactions.SHORTCUT"';

// Android restores a killed app with the intent that first opened it. If that was the clock-in
// shortcut, expo-quick-actions would report it again, and clock the worker in unasked.
const forgetOldShortcut = {
  tag: 'forget-old-shortcut',
  anchor: /override fun onCreate\(/,
  newSrc: `
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromRecents || savedInstanceState != null) && ${isShortcut}) {
      intent.action = android.content.Intent.ACTION_MAIN
    }`,
};

// The library reports a launch once in a process, and the process can outlive its window.
const passOnNewShortcut = {
  tag: 'pass-on-new-shortcut',
  anchor: /super\.onCreate\(/,
  newSrc: `    if (${isShortcut}) onNewIntent(intent)`,
};

/** Makes each press of the icon's shortcut reach the app once. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    for (const addition of [forgetOldShortcut, passOnNewShortcut]) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src: mod.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return mod;
  });
