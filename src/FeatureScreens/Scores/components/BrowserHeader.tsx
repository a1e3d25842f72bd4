import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hostOf, secureAddress} from '../../../../core/portals/Address';
import type {ScorePortal} from '../../../../core/portals/ScorePortal';
import {selectPortals} from '../../../../features/portals/PortalSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import type {WebPage} from '../../../../services/WebViewService';
import useTheme from '../../../Hooks/useTheme';
import {RADIUS, SPACE} from '../../../styles/Theme';
import {themedStyles} from '../../../styles/ThemedStyles';
import Icon from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import OptionSheet from '../../../UIElements/OptionSheet';
import RoundButton from '../../../UIElements/RoundButton';
import Tappable from '../../../UIElements/Tappable';

interface BrowserHeaderProps {
  portal: ScorePortal;
  page: WebPage;
  onSwitch: (portal: ScorePortal) => void;
  onClose: () => void;
}

const BrowserHeader = ({
  portal,
  page,
  onSwitch,
  onClose,
}: BrowserHeaderProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {recent, others} = useAppSelector(selectPortals);
  const [switching, setSwitching] = useState(false);
  const portals = [...recent, ...others];
  const host = hostOf(page.url) ?? '';
  // While a page loads, the host may be ahead of what is on show.
  const locked = page.progress === 1 && secureAddress(page.url) === page.url;

  const nameOf = ({game, label}: ScorePortal): string =>
    label ? t('scores.named', {game: game.name, label}) : game.name;

  return (
    <View style={[styles.header, {paddingTop: top + 8}]}>
      <Tappable
        aria-label={t('scores.switchFrom', {name: nameOf(portal), host})}
        onPress={() => setSwitching(true)}
        style={styles.address}>
        <View style={styles.texts}>
          <Label
            variant="chip"
            color={theme.trioOf(portal.game.color).text}
            numberOfLines={1}>
            {nameOf(portal)}
          </Label>
          <View style={styles.host}>
            <Icon name={locked ? 'lock' : 'web'} size={12} />
            {/* The end of a host says whose it is. */}
            <Label variant="meta" muted numberOfLines={1} ellipsizeMode="head">
              {host}
            </Label>
          </View>
        </View>
        <Icon name="chevron-down" />
      </Tappable>
      <RoundButton icon="close" label={t('scores.close')} onPress={onClose} />
      {page.progress > 0 && page.progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar
            aria-label={t('common.loading')}
            progress={page.progress}
          />
        </View>
      )}
      {switching && (
        <OptionSheet
          title={t('scores.switch')}
          options={portals.map(other => ({
            value: other.key,
            label: nameOf(other),
            dot: other.game.color,
          }))}
          chosen={[portal.key]}
          onChange={([key]) =>
            onSwitch(portals.find(other => other.key === key) ?? portal)
          }
          onClose={() => setSwitching(false)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(theme => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.between,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: theme.softBorder,
  },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 8,
    paddingHorizontal: SPACE.between,
    paddingVertical: 5,
    backgroundColor: theme.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
  },
  texts: {flex: 1},
  host: {flexDirection: 'row', alignItems: 'center', gap: 4},
  progress: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 4},
}));

export default BrowserHeader;
