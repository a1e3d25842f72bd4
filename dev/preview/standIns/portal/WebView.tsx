import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import type {
  WebViewProps,
  WebViewService,
} from '../../../../services/WebViewService';
import {device} from '../../Device';
import {cookieJar} from './CookieJar';
import SampleSite from './SampleSite';
import './site.css';

const LOAD_MS = {normal: 200, offline: 200, slow: 3000, 'no answer': 15_000};

const PreviewWebView = ({
  ref,
  startUrl,
  onRequest,
  onPageChange,
  renderFailure,
}: WebViewProps) => {
  // Newest first. Each new array is a load.
  const [history, setHistory] = useState([startUrl]);
  const [shown, setShown] = useState<{url: URL; network: string} | null>(null);
  const tell = useEffectEvent(onPageChange);

  useEffect(() => {
    const [url] = history;
    const network = navigator.onLine ? device.get().network : 'offline';
    tell({progress: 0.3});
    const timer = setTimeout(() => {
      setShown({url: new URL(url), network});
      tell({url, canGoBack: history.length > 1, progress: 1});
    }, LOAD_MS[network]);
    return () => clearTimeout(timer);
  }, [history]);

  const load = (url: string): void =>
    setHistory(urls => (urls[0] === url ? [...urls] : [url, ...urls]));

  useImperativeHandle(ref, () => ({
    load,
    goBack: () => setHistory(urls => (urls.length > 1 ? urls.slice(1) : urls)),
    reload: () => load(history[0]),
  }));

  // A time-out fails as on iOS, under the app's page; offline as on Android.
  if (shown?.network === 'no answer') {
    return renderFailure('The request timed out.');
  }
  if (shown?.network === 'offline') {
    return (
      <div className="site failed">
        <h2>Webpage not available</h2>
        <p>
          <b>{shown.url.href}</b> could not be loaded.
        </p>
        <p>net::ERR_INTERNET_DISCONNECTED</p>
      </div>
    );
  }
  return (
    shown && (
      <SampleSite
        key={shown.url.href}
        url={shown.url}
        onFollow={url => onRequest({url, topFrame: true}) && load(url)}
      />
    )
  );
};

export const webView: WebViewService = {
  View: PreviewWebView,
  eraseSiteData: async () => cookieJar.erase(),
};
