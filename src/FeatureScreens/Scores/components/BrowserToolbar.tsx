import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../../styles/ThemedStyles';
import RoundButton from '../../../UIElements/RoundButton';

interface BrowserToolbarProps {
  /** There is a web view to steer. */
  ready: boolean;
  canGoBack: boolean;
  onBack: () => void;
  onReload: () => void;
  onHome: () => void;
  onOpenOutside: () => void;
}

const BrowserToolbar = ({
  ready,
  canGoBack,
  onBack,
  onReload,
  onHome,
  onOpenOutside,
}: BrowserToolbarProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const buttons = [
    ['arrow-left', t('scores.back'), onBack, canGoBack],
    ['refresh', t('scores.reload'), onReload, ready],
    ['home-outline', t('scores.home'), onHome, ready],
    ['open-in-new', t('scores.openOutside'), onOpenOutside, true],
  ] as const;

  return (
    <View role="toolbar" style={styles.bar}>
      {buttons.map(([icon, label, onPress, enabled]) => (
        <RoundButton
          key={icon}
          look="bare"
          icon={icon}
          label={label}
          disabled={!enabled}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: theme.card,
    borderTopWidth: 1,
    borderTopColor: theme.softBorder,
  },
  button: {flex: 1},
}));

export default BrowserToolbar;
