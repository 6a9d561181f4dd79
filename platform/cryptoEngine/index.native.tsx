import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { engineCalling } from './calls';
import { PageBridge } from './PageBridge';
import { html } from './page.generated';
import { RemoteHost } from './RemoteHost';
import type { CreateCryptoEngine } from './types';

/** Never fetched. An https origin makes the page a secure context, which WebCrypto requires. */
const ORIGIN = 'https://localhost/';
const SOURCE = { html, baseUrl: ORIGIN };
const HIDDEN = { position: 'absolute', width: 0, height: 0, overflow: 'hidden' } as const;

const usePage = create<{ bridge?: PageBridge; life: number }>(() => ({ life: 0 }));

const host = new RemoteHost((onReply, onDeath) => {
  const bridge = new PageBridge(onReply, onDeath, () => usePage.setState({ bridge: undefined }));
  usePage.setState(({ life }) => ({ bridge, life: life + 1 }));
  return bridge;
});

export const createCryptoEngine: CreateCryptoEngine = (pickleKey) =>
  engineCalling(pickleKey, host.call);

/** Hermes has no WebAssembly, so Olm runs in this hidden WebView. */
export function CryptoEngineHost(): ReactElement | null {
  const { bridge, life } = usePage();
  const view = useRef<WebView>(null);
  if (!bridge) return null;
  return (
    <View style={HIDDEN} aria-hidden pointerEvents="none">
      <WebView
        key={life}
        ref={view}
        source={SOURCE}
        incognito
        onShouldStartLoadWithRequest={({ url }) => url === ORIGIN}
        onMessage={({ nativeEvent }) =>
          bridge.receive(nativeEvent.data, (message) => view.current?.postMessage(message))
        }
        onContentProcessDidTerminate={bridge.onDeath}
        onRenderProcessGone={bridge.onDeath}
        onError={bridge.onDeath}
      />
    </View>
  );
}
