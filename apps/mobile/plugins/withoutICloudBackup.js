const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const excludeDatabaseFolder = `
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)
`;

/** expo-sqlite keeps databases in Documents/SQLite, which iOS would copy to iCloud unasked. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: excludeDatabaseFolder,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
