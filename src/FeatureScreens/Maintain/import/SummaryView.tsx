import {useTranslation} from 'react-i18next';
import {
  NEW_VERSION_CHOICES,
  type ImportSummary,
} from '../../../../core/imports/Import';
import {selectVerdict} from '../../../../features/maintain/ImportSlice';
import {choose} from '../../../../features/maintain/ImportThunks';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import useSay from '../../../Hooks/useSay';
import Banner from '../../../UIElements/Banner';
import Card from '../../../UIElements/Card';
import ChipField from '../../../UIElements/ChipField';
import Label from '../../../UIElements/Label';
import Section from '../../../UIElements/Section';
import SwitchField from '../fields/SwitchField';
import CountsCard from './CountsCard';
import FaultList from './FaultList';

const TONES = {
  written: 'success',
  ready: 'accent',
  faulty: 'warning',
  same: 'neutral',
} as const;

interface SummaryViewProps {
  summary: ImportSummary;
}

/** What a file would do, with the choices that its faults call for, or what it did. */
const SummaryView = ({summary}: SummaryViewProps) => {
  const {t} = useTranslation();
  const say = useSay();
  const dispatch = useAppDispatch();
  const verdict = useAppSelector(selectVerdict);
  const choices = useAppSelector(state => state.fileImport.choices);
  const pending = verdict !== 'written';

  return (
    <>
      <Section title={t(`maintain.import.${pending ? 'preview' : 'result'}`)}>
        <Banner
          tone={TONES[verdict]}
          text={t(`maintain.import.verdicts.${verdict}`)}
        />
        {pending && (summary.needsVersionChoice || choices.newVersions) && (
          <Card>
            <ChipField
              label={t('maintain.import.newVersions')}
              choices={NEW_VERSION_CHOICES}
              nameOf={choice => t(`maintain.import.versions.${choice}`)}
              value={choices.newVersions}
              onChange={newVersions => dispatch(choose({newVersions}))}
            />
          </Card>
        )}
        {pending && summary.faultCount > 0 && (
          <Card>
            <SwitchField
              label={t('maintain.import.skip')}
              hint={t('maintain.import.skipHint')}
              on={!!choices.skipInvalid}
              onChange={skipInvalid => dispatch(choose({skipInvalid}))}
            />
          </Card>
        )}
        <CountsCard kind={choices.kind} summary={summary} />
      </Section>
      {summary.faultCount > 0 && <FaultList summary={summary} />}
      {summary.assumptions.length > 0 && (
        <Section title={t('maintain.import.assumptions')}>
          <Card>
            {summary.assumptions.map(assumption => (
              <Label key={assumption.key} variant="meta" muted>
                {say(assumption)}
              </Label>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
};

export default SummaryView;
