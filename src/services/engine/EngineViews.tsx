import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useMountedPages } from './openPage';

/** Gives the page an origin for its workers. Nothing is fetched from it. */
const BASE_URL = 'https://engine.invalid/';

/** Hosts the engine pages, out of sight. Mount it once, at the root of the app. */
export function EngineViews() {
  const pages = useMountedPages();
  return pages.map(({ key, html, view, onFrame, onCrash }) => (
    <View key={key} aria-hidden style={styles.unseen}>
      <WebView
        ref={view}
        source={{ html, baseUrl: BASE_URL }}
        // An address outside this list would be opened in the system's browser.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
        onMessage={({ nativeEvent }) => onFrame(nativeEvent.data)}
        onError={onCrash}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
