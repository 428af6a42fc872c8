import { createRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';

import type { Files } from '@/domain/ports/files';

import { createHostedPdfReader } from './hostedPdfReader';
import type { HostEvents } from './pdfHost';

/** A config plugin builds the host into the app's assets. */
const HOST_PAGE = { uri: 'file:///android_asset/pdf-host/index.html' };

// An address outside this list would be handed to another app. So all pass it, to be refused below.
const EVERY_ORIGIN = ['*'];
// Android does not ask about the page that the app itself loads.
const refuseNavigation = () => false;

interface Launch {
  key: number;
  events: HostEvents;
  webView: RefObject<WebView | null>;
}

function HostWebView({ events, webView }: Omit<Launch, 'key'>) {
  return (
    <View style={styles.hidden} importantForAccessibility="no-hide-descendants">
      <WebView
        ref={webView}
        source={HOST_PAGE}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowUniversalAccessFromFileURLs={false}
        originWhitelist={EVERY_ORIGIN}
        onShouldStartLoadWithRequest={refuseNavigation}
        setSupportMultipleWindows={false}
        cacheEnabled={false}
        domStorageEnabled={false}
        thirdPartyCookiesEnabled={false}
        onMessage={({ nativeEvent }) => events.onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => events.onGone(nativeEvent.description)}
        onRenderProcessGone={() => events.onGone('The renderer is gone')}
      />
    </View>
  );
}

/** Mount `PdfHostView` once, at the root. It is empty until the first PDF is opened. */
export function createWebViewPdfReader(files: Files) {
  const useHost = create<{ launch: Launch | null }>(() => ({ launch: null }));
  let launchCount = 0;

  const pdfReader = createHostedPdfReader(files, (events) => {
    const webView = createRef<WebView>();
    // A WebView whose renderer has died cannot be used again, so each launch has its own key.
    useHost.setState({ launch: { key: ++launchCount, events, webView } });
    return {
      send: (message) => webView.current?.postMessage(message),
      stop: () => useHost.setState({ launch: null }),
    };
  });

  function PdfHostView() {
    const launch = useHost((state) => state.launch);
    return (
      launch && <HostWebView key={launch.key} events={launch.events} webView={launch.webView} />
    );
  }

  return { pdfReader, PdfHostView };
}

const styles = StyleSheet.create({
  // Still laid out, as Android may hold back a WebView that has no size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
