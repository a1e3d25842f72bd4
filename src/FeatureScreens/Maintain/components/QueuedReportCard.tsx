import {View} from 'react-native';
import type {Report} from '../../../../core/reports/Report';
import {RADIUS} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import ReportCard from '../../../UIElements/reports/ReportCard';
import StatusButtons from '../../../UIElements/reports/StatusButtons';

interface QueuedReportCardProps {
  report: Report;
}

/** A report on a tray that holds its next statuses. */
const QueuedReportCard = ({report}: QueuedReportCardProps) => {
  const styles = useStyles();
  return (
    <View testID="queued" style={styles.tray}>
      <View style={styles.card}>
        <ReportCard report={report} withAuthor />
      </View>
      <StatusButtons report={report} style={styles.buttons} />
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  tray: {
    backgroundColor: theme.inset,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.softBorder,
  },
  card: {margin: -1},
  buttons: {padding: 8},
}));

export default QueuedReportCard;
