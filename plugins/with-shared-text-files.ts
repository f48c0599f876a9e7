import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const SUPER_ON_CREATE = /^ *super\.onCreate\(/m;
const ON_CREATE = /^ *override fun onCreate\(/m;

const METHODS = `  override fun onNewIntent(intent: android.content.Intent) {
    convertTextFileShare(intent)
    super.onNewIntent(intent)
  }

  private fun convertTextFileShare(intent: android.content.Intent) {
    if (intent.action != android.content.Intent.ACTION_SEND || intent.type != "text/plain") return
    @Suppress("DEPRECATION")
    val uri = intent.getParcelableExtra<android.net.Uri>(android.content.Intent.EXTRA_STREAM) ?: return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.setDataAndType(uri, "text/plain")
  }

`;

/** Returns the Kotlin `source` of MainActivity with each intent converted before any library reads it. */
export function addIntentConversion(source: string): string {
  if (source.includes('convertTextFileShare')) return source;
  if (!ON_CREATE.test(source) || !SUPER_ON_CREATE.test(source)) {
    throw new Error('MainActivity.kt must override onCreate and call super.onCreate');
  }
  return source.replace(SUPER_ON_CREATE, '    convertTextFileShare(intent)\n$&').replace(ON_CREATE, `${METHODS}$&`);
}

/** On Android, expo-sharing reads only the EXTRA_TEXT of a text/plain share, so a .txt file becomes an "Open in". */
export const withSharedTextFiles: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = addIntentConversion(mod.modResults.contents);
    return mod;
  });
