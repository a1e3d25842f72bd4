import sumBy from 'lodash/sumBy';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

interface RingProps {
  size: number;
  thickness: number;
  /** Clockwise from the top. A share is from 0 to 1. */
  arcs: {color: string; share: number}[];
  /** The colour of a whole circle under the arcs. */
  track?: string;
  /** Between arcs, in points. */
  gap?: number;
  rounded?: boolean;
  /** The figure in the middle. */
  children: ReactNode;
}

const Ring = ({
  size,
  thickness,
  arcs,
  track,
  gap = 0,
  rounded,
  children,
}: RingProps) => {
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };
  const startOf = (index: number): number =>
    sumBy(arcs.slice(0, index), 'share') * length + gap / 2;

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          {!!track && <Circle {...circle} stroke={track} />}
          {arcs.map(({color, share}, index) => (
            <Circle
              key={index}
              {...circle}
              stroke={color}
              strokeLinecap={rounded ? 'round' : 'butt'}
              strokeDasharray={[Math.max(1, share * length - gap), length]}
              strokeDashoffset={-startOf(index)}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  arcs: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default Ring;
