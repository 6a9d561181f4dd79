// What the phone projects need and app.json has no key for. `expo prebuild` runs it.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

// Android cannot name an address range here. The app itself uses plain HTTP only where it was typed.
const NETWORK_RULES = `<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

const withApplication = (config, change) =>
  withAndroidManifest(config, (mod) => {
    change(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });

/** A release build would otherwise refuse a server at home: by `http://`, or with a private CA. */
function withHomeServers(config) {
  const named = withApplication(config, (application) => {
    application.$['android:networkSecurityConfig'] = '@xml/network_rules';
  });
  const writeRules = async (mod) => {
    const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, 'network_rules.xml'), NETWORK_RULES);
    return mod;
  };
  return withDangerousMod(named, ['android', writeRules]);
}

/** The library declares its service with no type, and Android crashes an app that starts it so. */
const withCallService = (config) =>
  withApplication(config, (application) => {
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': 'microphone' } },
    ];
  });

/** Notifications are all local, and a free Apple account cannot sign an app that asks for push. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withHomeServers, withCallService, withoutRemotePush]);
