import {colord, extend} from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const READABLE = 4.6;

export const withAlpha = (color: string, alpha: number): string =>
  colord(color).alpha(alpha).toRgbString();

/** The opaque colour seen when `color` lies over `ground` at that opacity. */
export const blend = (color: string, ground: string, alpha: number): string => {
  const [top, below] = [colord(color).toRgb(), colord(ground).toRgb()];
  const mix = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * alpha + below[channel] * (1 - alpha);
  return colord({r: mix('r'), g: mix('g'), b: mix('b')}).toHex();
};

/** `color`, moved towards white or black until it reads as text on `ground`. */
export const readableOn = (color: string, ground: string): string => {
  const pole =
    colord(ground).contrast('#FFFFFF') > colord(ground).contrast('#000000')
      ? '#FFFFFF'
      : '#000000';
  for (let share = 0; share < 1; share += 0.04) {
    const text = blend(pole, color, share);
    if (colord(text).contrast(ground) >= READABLE) {
      return text;
    }
  }
  return pole;
};
