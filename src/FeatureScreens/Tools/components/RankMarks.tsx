import clamp from 'lodash/clamp';
import {G, Path, Text} from 'react-native-svg';
import useTheme from '../../../Hooks/useTheme';
import {FONT} from '../../../styles/Theme';

export const RANK_NAMES_HEIGHT = 12;
const NAME_WIDTH = 32;

interface RankMarksProps {
  /** From right to left. */
  marks: {x: number; name: string}[];
  width: number;
  top: number;
  bottom: number;
}

/** A line across the plot where each rank begins, named where there is room. */
const RankMarks = ({marks, width, top, bottom}: RankMarksProps) => {
  const {softBorder, text3} = useTheme();
  let lastNamed = Infinity;

  return marks.map(({x, name}, index) => {
    const middle = clamp(x, NAME_WIDTH / 2, width - NAME_WIDTH / 2);
    const named = lastNamed - middle >= NAME_WIDTH;
    lastNamed = named ? middle : lastNamed;
    return (
      <G key={index}>
        <Path d={`M${x} ${top}V${bottom}`} stroke={softBorder} />
        {named && !!name && (
          <>
            <Path d={`M${x} ${bottom}v4`} stroke={text3} />
            <Text
              x={middle}
              y={bottom + RANK_NAMES_HEIGHT + 4}
              fill={text3}
              fontFamily={FONT}
              fontSize={11}
              fontWeight="700"
              textAnchor="middle">
              {name}
            </Text>
          </>
        )}
      </G>
    );
  });
};

export default RankMarks;
