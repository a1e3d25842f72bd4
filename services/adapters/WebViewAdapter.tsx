import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps, WebViewService} from '../WebViewService';
import NativeSiteData from './specs/NativeSiteData';

// An address outside the list would go to another app without asking us.
const EVERY_ORIGIN = ['*'];

// Android has no error page for these, which Wi-Fi that wants a sign-in causes.
const BAD_CERTIFICATE = /^SSL error/;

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
  const [restarts, setRestarts] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  // They differ after a covered failure, where the view stays on the page before.
  const asked = useRef(startUrl);
  const held = useRef('');
  const lastStarted = useRef('');

  const restart = (uri: string): void => {
    setSource({uri});
    setRestarts(count => count + 1);
  };

  const load = (uri: string): void => {
    if (failure !== null && !lastStarted.current) {
      // Android skips a source equal to the address that it failed to open.
      restart(uri);
    } else if (uri === held.current) {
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
        key={restarts}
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
          asked.current = lastStarted.current = url;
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
          const {url, canGoBack, description} = event.nativeEvent;
          if (Platform.OS === 'ios') {
            held.current = url;
          } else if (BAD_CERTIFICATE.test(description)) {
            // Android tells of a start only once the page has arrived.
            held.current = lastStarted.current;
            asked.current = url;
          } else {
            return;
          }
          setFailure(description);
          onPageChange({
            url: asked.current,
            canGoBack: canGoBack || coversEarlierPage(),
            progress: 1,
          });
        }}
        onContentProcessDidTerminate={() => engine.current?.reload()}
        onRenderProcessGone={() => restart(asked.current)}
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
