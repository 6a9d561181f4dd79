// The page that hosts Hydrogen's whole interface. serveHydrogen.ts bundles it.
/* global document, HOMESERVER */
import {
  createNavigation,
  createRouter,
  FeatureSet,
  Platform,
  RootViewModel,
} from 'hydrogen-view-sdk';

const platform = new Platform({
  container: document.body,
  config: { defaultHomeServer: HOMESERVER },
  assetPaths: { olm: { wasm: 'olm.wasm', wasmBundle: 'olm.js' }, serviceWorker: 'sw.js' },
});
await platform.init();
const navigation = createNavigation();
platform.setNavigation(navigation);
const urlRouter = createRouter({ navigation, history: platform.history });
urlRouter.attach();
const features = await FeatureSet.load(platform.settingsStorage);
const root = new RootViewModel({ platform, urlRouter, navigation, features });
await root.load();
platform.createAndMountRootView(root);
