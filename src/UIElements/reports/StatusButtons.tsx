import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Report, ReportStatus} from '../../../core/reports/Report';
import {isSettled, NEXT_STATUSES} from '../../../core/reports/ReportStatus';
import {useMoveReportMutation} from '../../../features/maintain/ReportQueueApi';
import useToast from '../../Hooks/useToast';
import Button from '../Button';
import {STATUS_LOOKS} from './ReportLooks';

type Move = Exclude<ReportStatus, 'open'>;

interface StatusButtonsProps {
  report: Report;
  style?: StyleProp<ViewStyle>;
}

/** One button for each status that the report may take next. */
const StatusButtons = ({report: {id, status}, style}: StatusButtonsProps) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [moveReport, {originalArgs: sent, isError}] = useMoveReportMutation();
  const moves = NEXT_STATUSES[status] as Move[];
  // A move is under way until the report shows it.
  const moving = moves.find(
    move => !isError && sent?.id === id && sent.status === move,
  );

  const handleMove = (move: Move): Promise<void> =>
    moveReport({id, status: move})
      .unwrap()
      .then(
        () => toast.show('success', t(`maintain.queue.moved.${move}`)),
        toast.showError,
      );

  return isSettled(status) ? null : (
    <View style={[styles.buttons, style]}>
      {moves.map(move => (
        <Button
          key={move}
          small
          look={move === 'rejected' ? 'danger' : 'soft'}
          icon={STATUS_LOOKS[move].icon}
          label={t(`maintain.queue.move.${move}`)}
          busy={moving === move}
          disabled={!!moving}
          onPress={() => handleMove(move)}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});

export default StatusButtons;
