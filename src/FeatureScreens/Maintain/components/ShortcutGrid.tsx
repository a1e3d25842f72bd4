import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {selectImportPhase} from '../../../../features/maintain/ImportSlice';
import {selectRegions} from '../../../../features/maintain/MaintainSelectors';
import {useAppSelector} from '../../../../redux/hooks';
import useFeed from '../../../Hooks/useFeed';
import useFormats from '../../../Hooks/useFormats';
import useTheme from '../../../Hooks/useTheme';
import type {ToneName} from '../../../styles/Theme';
import type {Action} from '../../../UIElements/Button';
import Card from '../../../UIElements/Card';
import Icon, {type IconName} from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import {KIND_ICONS} from '../RecordKinds';

const LISTS = ['games', 'venues', 'songs', 'regions'] as const;

const IMPORT_LOOKS = {
  choosing: {icon: 'tray-arrow-down'},
  running: {icon: 'progress-clock', tone: 'warning'},
  checked: {icon: 'file-eye-outline', tone: 'warning'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
  imported: {icon: 'check-circle-outline', tone: 'success'},
} as const;

interface Shortcut extends Action {
  icon: IconName;
  tone?: ToneName;
  figure?: string;
}

/** The ways into the lists, History and Import. */
const ShortcutGrid = () => {
  const {t} = useTranslation();
  const theme = useTheme();
  const {navigate} = useNavigation();
  const {fontScale} = useWindowDimensions();
  const {number} = useFormats();
  const importPhase = useAppSelector(selectImportPhase);
  const venues = useFeed('venues');
  const feeds = {
    games: useFeed('games'),
    venues,
    songs: useFeed('songs'),
    regions: {whole: venues.whole, items: useAppSelector(selectRegions)},
  };

  const shortcuts: Shortcut[] = [
    ...LISTS.map(kind => ({
      icon: KIND_ICONS[kind],
      label: t(`maintain.kinds.${kind}`),
      figure: feeds[kind].whole ? number(feeds[kind].items.length) : undefined,
      onPress: () => navigate('Records', {kind}),
    })),
    {
      icon: 'history',
      label: t('maintain.history.title'),
      onPress: () => navigate('History'),
    },
    {
      ...IMPORT_LOOKS[importPhase],
      label: t(`maintain.import.shortcut.${importPhase}`),
      onPress: () => navigate('Import'),
    },
  ];

  return (
    <View style={styles.grid}>
      {shortcuts.map(({icon, tone = 'accent', label, figure, onPress}) => (
        <Card
          key={icon}
          aria-label={[label, figure].join(' ').trim()}
          onPress={onPress}
          style={[styles.tile, {flexBasis: `${30 * fontScale}%`}]}>
          <View style={styles.top}>
            <Icon name={icon} color={theme[tone].text} />
            <Label variant="tag" muted>
              {figure}
            </Label>
          </View>
          <Label variant="chip">{label}</Label>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {flexGrow: 1, gap: 6, padding: 10},
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ShortcutGrid;
