import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, type Tone} from '../styles/Theme';
import Icon, {type IconName} from './Icon';
import IconTile from './IconTile';
import Label from './Label';
import Tappable from './Tappable';

interface SettingRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  line?: string;
  value?: string;
  onPress?: () => void;
  /** A tag or switch at the right. */
  children?: ReactNode;
}

/** A row of a flush Card. */
const SettingRow = ({
  icon,
  tone,
  title,
  line,
  value,
  onPress,
  children,
}: SettingRowProps) => {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={38} />
      <View style={styles.texts}>
        <Label variant="chip">{title}</Label>
        {!!line && (
          <Label variant="meta" muted>
            {line}
          </Label>
        )}
      </View>
      {!!value && (
        <Label variant="meta" muted style={styles.value}>
          {value}
        </Label>
      )}
      {children}
      {onPress && <Icon name="chevron-right" />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.between,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
});

export default SettingRow;
