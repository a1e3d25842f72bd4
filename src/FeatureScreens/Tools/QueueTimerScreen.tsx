import {useTranslation} from 'react-i18next';
import {
  creditMs,
  endCredit,
  isUnderWay,
  pauseQueue,
  resetQueue,
  startQueue,
  type Queue,
} from '../../../core/tools/Queue';
import {changeQueue} from '../../../features/tools/QueueThunks';
import {useAppDispatch} from '../../../redux/hooks';
import type {ToneName} from '../../styles/Theme';
import Banner from '../../UIElements/Banner';
import HeroCard from '../../UIElements/HeroCard';
import StatPair from '../../UIElements/StatPair';
import ControlBar from './components/ControlBar';
import CountdownRing from './components/CountdownRing';
import QueueSettings from './components/QueueSettings';
import ToolPage from './components/ToolPage';
import useQueue from './useQueue';

const PHASES = {
  ready: ['accent', 'start'],
  running: ['accent', 'pause'],
  paused: ['warning', 'resume'],
  turn: ['success', 'startOwn'],
  over: ['neutral', 'startOwn'],
} as const satisfies Record<Queue['phase'], [ToneName, mainButton: string]>;

const QueueTimerScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {queue, left, wait, turnAt, caption} = useQueue();
  const [tone, mainButton] = PHASES[queue.phase];
  const running = queue.phase === 'running';

  return (
    <ToolPage
      title={t('tools.queue.title')}
      footer={
        <ControlBar
          left={{
            icon: 'restore',
            label: t('tools.reset'),
            disabled: queue.phase === 'ready',
            onPress: () => dispatch(changeQueue(resetQueue)),
          }}
          main={{
            icon: running ? 'pause' : 'play',
            label: t(`tools.queue.${mainButton}`),
            onPress: () =>
              dispatch(changeQueue(running ? pauseQueue : startQueue)),
          }}
          right={{
            icon: 'skip-next',
            label: t('tools.queue.next'),
            disabled: !isUnderWay(queue),
            onPress: () => dispatch(changeQueue(endCredit)),
          }}
        />
      }>
      <HeroCard eyebrow={caption} tone={tone}>
        <CountdownRing leftMs={left} wholeMs={creditMs(queue)} tone={tone} />
      </HeroCard>
      <StatPair
        left={{
          label: t('tools.queue.turn'),
          value: turnAt ?? t('tools.queue.now'),
        }}
        right={{
          label: t('tools.queue.wait'),
          value: t('tools.queue.waitMinutes', {
            minutes: Math.ceil(wait / 60_000),
          }),
        }}
      />
      <QueueSettings queue={queue} />
      <Banner tone="neutral" icon="vibrate" text={t('tools.queue.alarm')} />
    </ToolPage>
  );
};

export default QueueTimerScreen;
