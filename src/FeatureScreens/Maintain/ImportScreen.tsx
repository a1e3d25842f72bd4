import {useTranslation} from 'react-i18next';
import {
  importCleared,
  selectImportPhase,
  selectVerdict,
} from '../../../features/maintain/ImportSlice';
import {runImport} from '../../../features/maintain/ImportThunks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import useSay from '../../Hooks/useSay';
import useToast from '../../Hooks/useToast';
import type {ScreenProps} from '../../Navigators/Routes';
import {useServices} from '../../Providers/ServicesProvider';
import ActionBar from '../../UIElements/ActionBar';
import Banner from '../../UIElements/Banner';
import Button from '../../UIElements/Button';
import Card from '../../UIElements/Card';
import Page from '../../UIElements/Page';
import PageScroll from '../../UIElements/PageScroll';
import PushedHeader from '../../UIElements/PushedHeader';
import RoundButton from '../../UIElements/RoundButton';
import SettingRow from '../../UIElements/SettingRow';
import StepTrack from '../../UIElements/StepTrack';
import ImportOptions from './import/ImportOptions';
import ProgressView from './import/ProgressView';
import SummaryView from './import/SummaryView';

const STEPS = ['file', 'check', 'title'] as const;

const ImportScreen = ({navigation}: ScreenProps<'Import'>) => {
  const {t} = useTranslation();
  const say = useSay();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const {filePicking} = useServices();
  const {file, run} = useAppSelector(state => state.fileImport);
  const phase = useAppSelector(selectImportPhase);
  const verdict = useAppSelector(selectVerdict);
  const fileName = file?.name ?? run?.job?.fileName;
  const committed =
    phase === 'imported' || (phase === 'running' && !run?.dryRun);

  const handlePick = (): Promise<unknown> =>
    filePicking.pickSpreadsheet().then(
      picked => picked && dispatch(runImport(picked, {dryRun: true})),
      () => toast.show('danger', t('maintain.import.pickFailed')),
    );

  const send = (dryRun: boolean): unknown =>
    file && dispatch(runImport(file, {dryRun}));

  const handleDone = (): void => {
    navigation.goBack();
    dispatch(importCleared());
  };

  const renderButton = () => {
    if (!file && !committed) {
      return (
        <Button
          icon="file-table-outline"
          label={t('maintain.import.pick')}
          onPress={handlePick}
        />
      );
    }
    if (phase === 'imported') {
      return (
        <Button icon="check" label={t('common.done')} onPress={handleDone} />
      );
    }
    return phase === 'failed' ? (
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={() => send(true)}
      />
    ) : (
      <Button
        icon="tray-arrow-down"
        label={t('maintain.import.confirm')}
        busy={phase === 'running'}
        disabled={verdict !== 'ready'}
        onPress={() => send(false)}
      />
    );
  };

  return (
    <Page>
      <PushedHeader title={t('maintain.import.title')} />
      <PageScroll tabIndex={0}>
        <StepTrack
          steps={STEPS.map(step => t(`maintain.import.${step}`))}
          current={committed ? 2 : Number(!!file)}
          {...(phase === 'imported' && {tone: 'success', icon: 'check'})}
        />
        {!!fileName && (
          <Card flush>
            <SettingRow icon="file-table-outline" title={fileName}>
              {!committed && (
                <RoundButton
                  icon="close"
                  label={t('maintain.import.removeFile')}
                  onPress={() => dispatch(importCleared())}
                />
              )}
            </SettingRow>
          </Card>
        )}
        {run && phase === 'running' && <ProgressView run={run} />}
        {!!run?.failure && <Banner tone="danger" text={say(run.failure)} />}
        {run?.job?.summary && <SummaryView summary={run.job.summary} />}
        {phase !== 'running' && !committed && <ImportOptions />}
      </PageScroll>
      <ActionBar>{renderButton()}</ActionBar>
    </Page>
  );
};

export default ImportScreen;
