import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import useTheme from '../../../Hooks/useTheme';
import Label from '../../../UIElements/Label';

interface FigureRowProps {
  tag?: ReactNode;
  text: string;
  /** By how much the figure is better. */
  gain?: string;
  figure: string;
}

/** A row of a flush Card that ends in a figure. */
const FigureRow = ({tag, text, gain, figure}: FigureRowProps) => {
  const {success} = useTheme();
  return (
    <View accessible style={styles.row}>
      {!!tag && <View style={styles.tag}>{tag}</View>}
      <Label variant="chip" muted style={styles.text}>
        {text}
      </Label>
      <View style={styles.figures}>
        <Label variant="rowFigure">{figure}</Label>
        {!!gain && (
          <Label variant="tag" color={success.text}>
            {gain}
          </Label>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  tag: {minWidth: 56, flexDirection: 'row'},
  text: {flex: 1},
  figures: {alignItems: 'flex-end'},
});

export default FigureRow;
