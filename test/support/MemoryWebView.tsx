import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Text} from 'react-native';

/** Shows its address as text. The event `follow` is a tap on a link. */
const MemoryWebView = ({ref, startUrl, onRequest, onPageChange}) => {
  const [history, setHistory] = useState([startUrl]);
  const load = url => setHistory(urls => [url, ...urls]);
  const tell = useEffectEvent(onPageChange);

  useImperativeHandle(ref, () => ({
    load,
    goBack: () => setHistory(urls => urls.slice(1)),
    reload: () => setHistory(urls => [...urls]),
  }));
  useEffect(() => {
    tell({url: history[0], canGoBack: history.length > 1, progress: 1});
  }, [history]);

  return (
    <Text
      testID="web-view"
      onFollow={url => onRequest({url, topFrame: true}) && load(url)}>
      {history[0]}
    </Text>
  );
};

export const createMemoryWebView = () => ({
  View: MemoryWebView,
  eraseSiteData: jest.fn(async () => {}),
});
