import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  QUEUE_LIMITS,
  setQueue,
  type Queue,
  type QueueSetting,
} from '../../../../core/tools/Queue';
import {changeQueue} from '../../../../features/tools/QueueThunks';
import {useAppDispatch} from '../../../../redux/hooks';
import {SPACE} from '../../../styles/Theme';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';
import Stepper from './Stepper';

interface QueueSettingsProps {
  queue: Queue;
}

const QueueSettings = ({queue}: QueueSettingsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  const renderSetting = (name: QueueSetting, line?: string) => (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Label variant="chip">{t(`tools.queue.${name}`)}</Label>
        {!!line && (
          <Label variant="meta" muted>
            {line}
          </Label>
        )}
      </View>
      <Stepper
        label={t(`tools.queue.${name}`)}
        value={queue[name]}
        {...QUEUE_LIMITS[name]}
        onChange={value =>
          dispatch(changeQueue(current => setQueue(current, name, value)))
        }
      />
    </View>
  );

  return (
    <Card flush>
      {renderSetting('ahead', t('tools.queue.aheadLine'))}
      {renderSetting('minutes')}
      {renderSetting('cabinets')}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 8,
    paddingLeft: SPACE.card,
  },
  texts: {flex: 1},
});

export default QueueSettings;
