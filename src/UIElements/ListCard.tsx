import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, type Tone} from '../styles/Theme';
import Card from './Card';
import type {IconName} from './Icon';
import IconTile from './IconTile';
import Label from './Label';
import TagRow from './TagRow';

interface ListCardProps {
  /** A Tag at the top left. */
  badge?: ReactNode;
  /** At the top right. */
  value?: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  meta?: string;
  onPress: () => void;
  testID?: string;
  /** The footer's tags. */
  children?: ReactNode;
}

const ListCard = ({
  badge,
  value,
  icon,
  tone,
  title,
  meta,
  children,
  ...rest
}: ListCardProps) => (
  <Card {...rest}>
    {(!!badge || !!value) && (
      <View style={[styles.row, styles.top]}>
        <View style={styles.badge}>{badge}</View>
        <Label variant="meta" muted>
          {value}
        </Label>
      </View>
    )}
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Label variant="cardTitle" numberOfLines={2}>
          {title}
        </Label>
        {!!meta && (
          <Label variant="meta" muted numberOfLines={2}>
            {meta}
          </Label>
        )}
      </View>
    </View>
    {!!children && <TagRow>{children}</TagRow>}
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.between},
  top: {flexWrap: 'wrap', rowGap: 4},
  badge: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  texts: {flex: 1, gap: 2},
});

export default ListCard;
