import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION_STATEMENTS = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(backupValues)
`;

/** Excludes the iOS document directory, which holds the media and the database, from iCloud backups at each launch. */
export const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(EXCLUSION_STATEMENTS)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT))
      throw new Error('AppDelegate.swift does not contain LAUNCH_RETURN_STATEMENT');
    modConfig.modResults.contents = contents.replace(LAUNCH_RETURN_STATEMENT, `${EXCLUSION_STATEMENTS}\n$&`);
    return modConfig;
  });
