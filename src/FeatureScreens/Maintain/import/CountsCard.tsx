import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FeedKind} from '../../../../core/catalogue/Feed';
import type {ImportSummary} from '../../../../core/imports/Import';
import useFormats from '../../../Hooks/useFormats';
import useLargeText from '../../../Hooks/useLargeText';
import useTheme from '../../../Hooks/useTheme';
import {SPACE} from '../../../styles/Theme';
import Card from '../../../UIElements/Card';
import Label from '../../../UIElements/Label';

const ROWS = [
  ['added', 'success'],
  ['updated', 'accent'],
  ['unchanged', 'neutral'],
  ['skipped', 'warning'],
] as const;

interface CountsCardProps {
  kind: FeedKind;
  summary: ImportSummary;
}

/** A table of what happens to the records, and to their machines or charts. */
const CountsCard = ({kind, summary: {records, parts}}: CountsCardProps) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const nameStyle = useLargeText() ? styles.nameAbove : styles.name;
  const {number} = useFormats();
  const partName = t(
    kind === 'songs' ? 'songs.charts' : 'venues.detail.machines',
  );
  const columns = [
    {name: t(`maintain.kinds.${kind}`), counts: records},
    ...(parts ? [{name: partName, counts: parts}] : []),
  ];

  return (
    <Card flush>
      <View accessible style={styles.row}>
        <View style={nameStyle} />
        {columns.map(({name}) => (
          <Label key={name} variant="tag" muted style={styles.cell}>
            {name}
          </Label>
        ))}
      </View>
      {ROWS.map(([outcome, tone]) => (
        <View key={outcome} accessible testID={outcome} style={styles.row}>
          <Label variant="chip" style={nameStyle}>
            {t(`maintain.counts.${outcome}`)}
          </Label>
          {columns.map(({name, counts}) => (
            <Label
              key={name}
              variant="rowFigure"
              color={counts[outcome] ? theme[tone].text : theme.text3}
              style={styles.cell}>
              {number(counts[outcome])}
            </Label>
          ))}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.card,
    paddingVertical: 9,
  },
  name: {flex: 1.1},
  nameAbove: {width: '100%'},
  cell: {flex: 1, minWidth: '25%', textAlign: 'right'},
});

export default CountsCard;
