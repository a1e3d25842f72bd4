import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  createLoadJudge,
  secureAddress,
  type LoadRequest,
} from '../../../core/portals/Address';
import type {ScorePortal} from '../../../core/portals/ScorePortal';
import type {WebPage, WebViewHandle} from '../../../services/WebViewService';
import useAndroidBack from '../../Hooks/useAndroidBack';
import useToast from '../../Hooks/useToast';
import {useServices} from '../../Providers/ServicesProvider';
import ScreenshotFrame from '../../UIElements/ScreenshotFrame';
import BrowserHeader from './components/BrowserHeader';
import BrowserToolbar from './components/BrowserToolbar';
import PageFailureView from './components/PageFailureView';
import useCleanSession from './useCleanSession';

interface BrowserContainerProps {
  portal: ScorePortal;
  onSwitch: (portal: ScorePortal) => void;
  onClose: () => void;
}

/** One web view, and so one session, for every portal until it is closed. */
const BrowserContainer = ({
  portal,
  onSwitch,
  onClose,
}: BrowserContainerProps) => {
  const {t} = useTranslation();
  const toast = useToast();
  const {webView, links} = useServices();
  const browser = useRef<WebViewHandle>(null);
  const [session, retrySession] = useCleanSession();
  const [judge] = useState(createLoadJudge);
  const [page, setPage] = useState<WebPage>({
    url: portal.url,
    canGoBack: false,
    progress: 0,
  });

  useAndroidBack(() =>
    page.canGoBack ? browser.current?.goBack() : onClose(),
  );

  const handleRequest = (request: LoadRequest): boolean => {
    const verdict = judge(request, Date.now());
    if (verdict.action === 'upgrade') {
      browser.current?.load(verdict.url);
    } else if (verdict.action === 'refuse' && request.topFrame) {
      toast.show('danger', t('scores.refused'));
    }
    return verdict.action === 'load';
  };

  const handleSwitch = (next: ScorePortal): void => {
    browser.current?.load(next.url);
    onSwitch(next);
  };

  const handleOpenOutside = (): void => {
    links
      .open(secureAddress(page.url) ?? portal.url)
      .catch(() => toast.show('danger', t('scores.noBrowser')));
  };

  const handleReload = (): void => browser.current?.reload();

  return (
    <ScreenshotFrame
      footer={
        <BrowserToolbar
          ready={session === 'clean'}
          canGoBack={page.canGoBack}
          onBack={() => browser.current?.goBack()}
          onReload={handleReload}
          onHome={() => browser.current?.load(portal.url)}
          onOpenOutside={handleOpenOutside}
        />
      }>
      <BrowserHeader
        portal={portal}
        page={page}
        onSwitch={handleSwitch}
        onClose={onClose}
      />
      <View style={styles.page}>
        {session === 'failed' && (
          <PageFailureView
            cause={t('scores.unavailable')}
            onRetry={retrySession}
          />
        )}
        {session === 'clean' && (
          <webView.View
            ref={browser}
            startUrl={portal.url}
            onRequest={handleRequest}
            onPageChange={change => setPage(before => ({...before, ...change}))}
            renderFailure={cause => (
              <PageFailureView cause={cause} onRetry={handleReload} />
            )}
          />
        )}
      </View>
    </ScreenshotFrame>
  );
};

const styles = StyleSheet.create({page: {flex: 1}});

export default BrowserContainer;
