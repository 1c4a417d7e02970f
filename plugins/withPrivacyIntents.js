const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^ *override fun onCreate\(savedInstanceState: Bundle\?\) \{$/m;

const methods = (scheme) => `  private fun linkToPrivacyPage(intent: Intent?) {
    val asksForPolicy = intent?.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent?.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    if (asksForPolicy) {
      intent?.action = Intent.ACTION_VIEW
      intent?.data = android.net.Uri.parse("${scheme}://privacy")
    }
  }

  override fun onNewIntent(intent: Intent) {
    linkToPrivacyPage(intent)
    super.onNewIntent(intent)
  }
`;

/**
 * Health Connect asks for an app's privacy policy with two intents that carry no address, so the
 * router never hears of them. This turns them into a link to the privacy page.
 */
module.exports = (config) =>
    withMainActivity(config, (project) => {
        const source = project.modResults.contents;
        if (source.includes('linkToPrivacyPage')) return project;
        if (!ON_CREATE.test(source)) throw new Error('MainActivity has no onCreate to extend');
        project.modResults.contents = source
            .replace(/^import /m, 'import android.content.Intent\n$&')
            .replace(ON_CREATE, `${methods(config.scheme)}\n$&\n    linkToPrivacyPage(intent)`);
        return project;
    });
