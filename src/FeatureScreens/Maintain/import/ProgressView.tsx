import {useTranslation} from 'react-i18next';
import type {ImportRun} from '../../../../features/maintain/ImportSlice';
import Banner from '../../../UIElements/Banner';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import ProgressLine from '../../../UIElements/ProgressLine';

interface ProgressViewProps {
  run: ImportRun;
}

const ProgressView = ({
  run: {dryRun, job, uploaded, stalled},
}: ProgressViewProps) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Label variant="barTitle" role="heading">
        {t(`maintain.import.${dryRun ? 'checking' : 'importing'}`)}
      </Label>
      <ProgressLine
        key={job?.id}
        label={t(`maintain.import.stages.${job?.stage ?? 'sending'}`)}
        fraction={job ? job.percent / 100 : uploaded}
      />
      {stalled ? (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={t('maintain.import.stalled')}
        />
      ) : (
        <Label variant="meta" muted>
          {t('maintain.import.mayLeave')}
        </Label>
      )}
    </Card>
  );
};

export default ProgressView;
