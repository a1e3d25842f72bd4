import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps, WebViewService} from '../WebViewService';
import NativeSiteData from './specs/NativeSiteData';

// An address outside the list would go to another app without asking us.
const EVERY_ORIGIN = ['*'];

const renderNothing = () => <></>;

const PhoneWebView = ({
  ref,
  startUrl,
  onRequest,
  onPageChange,
  renderFailure,
}: WebViewProps) => {
  const engine = useRef<WebView>(null);
  const [source, setSource] = useState<{uri: string; method?: 'GET'}>({
    uri: startUrl,
  });
  const [crashes, setCrashes] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  // They differ after a failed load on iOS, which stays on the page before.
  const asked = useRef(startUrl);
  const held = useRef('');

  const load = (uri: string): void => {
    if (uri === held.current) {
      engine.current?.reload();
    } else {
      // Only a changed source loads, and GET is the same whether named or not.
      setSource(({method}) => (method ? {uri} : {uri, method: 'GET'}));
    }
  };

  const coversEarlierPage = (): boolean =>
    held.current !== '' && held.current !== asked.current;

  useImperativeHandle(ref, () => ({
    load,
    reload: () =>
      failure === null ? engine.current?.reload() : load(asked.current),
    goBack: () =>
      failure !== null && coversEarlierPage()
        ? load(held.current)
        : engine.current?.goBack(),
  }));

  return (
    <View style={styles.frame}>
      <WebView
        key={crashes}
        ref={engine}
        source={source}
        incognito
        originWhitelist={EVERY_ORIGIN}
        setSupportMultipleWindows={false}
        javaScriptCanOpenWindowsAutomatically
        allowsBackForwardNavigationGestures
        allowsLinkPreview={false}
        renderLoading={renderNothing}
        // Android leaves `isTopFrame` out.
        onShouldStartLoadWithRequest={({url, isTopFrame = true}) =>
          onRequest({url, topFrame: isTopFrame})
        }
        onLoadStart={({nativeEvent: {url}}) => {
          asked.current = url;
          setFailure(null);
        }}
        onNavigationStateChange={({url, canGoBack}) => {
          held.current = url;
          onPageChange({url, canGoBack});
        }}
        // Only this event tells that a load was dropped and the old page stays.
        onLoadProgress={({nativeEvent: {url, progress}}) => {
          if (progress === 1 && url && failure === null) {
            held.current = url;
            onPageChange({url});
          }
          onPageChange({progress});
        }}
        onError={event => {
          // Keeps the library's English panel off Android's own error page.
          event.preventDefault();
          if (Platform.OS === 'ios') {
            const {url, canGoBack, description} = event.nativeEvent;
            held.current = url;
            setFailure(description);
            onPageChange({
              url: asked.current,
              canGoBack: canGoBack || coversEarlierPage(),
              progress: 1,
            });
          }
        }}
        onContentProcessDidTerminate={() => engine.current?.reload()}
        onRenderProcessGone={() => {
          setSource({uri: asked.current});
          setCrashes(count => count + 1);
        }}
      />
      {failure !== null && (
        <View style={StyleSheet.absoluteFill}>{renderFailure(failure)}</View>
      )}
    </View>
  );
};

export const webViewAdapter: WebViewService = {
  View: PhoneWebView,
  // On iOS an incognito view keeps all in memory, and it goes with the view.
  eraseSiteData: async () => {
    if (Platform.OS === 'android') {
      await NativeSiteData!.erase();
    }
  },
};

const styles = StyleSheet.create({frame: {flex: 1}});
