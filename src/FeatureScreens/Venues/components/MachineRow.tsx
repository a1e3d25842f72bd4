import {useNavigation} from '@react-navigation/native';
import compact from 'lodash/compact';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Game} from '../../../../core/games/Game';
import type {Machine, QueueMode} from '../../../../core/venues/Venue';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import FigureTile from '../../../UIElements/FigureTile';
import type {IconName} from '../../../UIElements/Icon';
import Label from '../../../UIElements/Label';
import RoundButton from '../../../UIElements/RoundButton';
import Tag from '../../../UIElements/Tag';
import TagRow from '../../../UIElements/TagRow';

const QUEUE_ICONS: Record<Exclude<QueueMode, 'unknown'>, IconName> = {
  card: 'card-outline',
  coin_line: 'circle-multiple-outline',
  app_ticket: 'cellphone',
  free_line: 'human-queue',
};

const CONDITION_TONES = {
  good: 'success',
  faulty: 'warning',
  out_of_order: 'danger',
} as const;

interface MachineRowProps {
  machine: Machine;
  /** Missing while the games lag behind the venues in a sync. */
  game: Game | undefined;
  editable: boolean;
}

const MachineRow = ({machine, game, editable}: MachineRowProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const {id, venueId, version, count, queueMode, price, condition, note} =
    machine;
  const trio = game ? theme.trioOf(game.color) : theme.neutral;
  const title = game?.name ?? t('venues.detail.unknownGame');
  const named = {machine: `${title} ${version}`.trim()};
  const subline = compact([
    version,
    queueMode === 'unknown' && t('venues.queueModes.unknown'),
  ]).join(' · ');
  const tagged = queueMode !== 'unknown' || !!price || condition !== 'unknown';

  return (
    <View testID="machine-row" style={styles.row}>
      <View style={styles.line}>
        <FigureTile
          accessible
          role="img"
          aria-label={t('venues.machineCount', {count})}
          figure={t('venues.detail.times', {number: count})}
          variant="cardTitle"
          trio={trio}
        />
        <View style={styles.names}>
          <Label variant="chip">{title}</Label>
          {!!subline && (
            <Label variant="meta" muted>
              {subline}
            </Label>
          )}
        </View>
        {editable ? (
          <RoundButton
            look="bare"
            icon="pencil-outline"
            label={t('venues.detail.editMachine', named)}
            onPress={() =>
              navigation.navigate('MachineEditor', {venueId, machineId: id})
            }
          />
        ) : (
          <RoundButton
            look="bare"
            icon="flag-outline"
            label={t('venues.detail.reportMachine', named)}
            onPress={() =>
              navigation.navigate('ReportForm', {
                category: 'machine',
                targetId: id,
              })
            }
          />
        )}
      </View>
      {tagged && (
        <TagRow>
          {queueMode !== 'unknown' && (
            <Tag
              icon={QUEUE_ICONS[queueMode]}
              label={t(`venues.queueModes.${queueMode}`)}
            />
          )}
          {!!price && <Tag label={price} />}
          {condition !== 'unknown' && (
            <Tag
              tone={CONDITION_TONES[condition]}
              label={t(`venues.conditions.${condition}`)}
            />
          )}
        </TagRow>
      )}
      {!!note && (
        <Label variant="meta" muted selectable>
          {note}
        </Label>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: 8,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: SPACE.between,
  },
  line: {flexDirection: 'row', alignItems: 'center'},
  names: {flex: 1, marginLeft: SPACE.between},
});

export default MachineRow;
