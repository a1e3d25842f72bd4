import {colord} from 'colord';
import fc from 'fast-check';
import {blend, readableOn} from '../../src/styles/Color';
import {DARK_THEME, LIGHT_THEME} from '../../src/styles/Theme';

const SURFACES = ['page', 'inset', 'card', 'raised'];
const TONES = ['accent', 'danger', 'success', 'warning', 'neutral'];
const RUNS = {seed: 45, numRuns: 500};

const channel = fc.integer({min: 0, max: 255});
const anyColor = fc
  .record({r: channel, g: channel, b: channel})
  .map(rgb => colord({...rgb}).toHex());

const reads = (text, ground) => colord(text).contrast(ground) >= 4.5;

/** The surfaces on which a trio's text is too faint, bare or over its fill. */
const faintOn = (theme, {text, solid, fill}) =>
  SURFACES.filter(
    surface =>
      !reads(text, theme[surface]) ||
      !reads(text, blend(solid, theme[surface], colord(fill).alpha())),
  );

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('text keeps 4.5:1 in the %s theme', (_name, theme) => {
  test.each(['text', 'text2', 'text3'])('%s, on every surface', ink => {
    expect(SURFACES.filter(on => !reads(theme[ink], theme[on]))).toEqual([]);
  });

  test.each(TONES)('the %s trio', tone => {
    expect(faintOn(theme, theme[tone])).toEqual([]);
  });

  test('the label of a solid button', () => {
    expect(reads(theme.onAccent, theme.accent.solid)).toBe(true);
  });

  test('the trio of any game colour', () => {
    fc.assert(
      fc.property(anyColor, colour => {
        expect(faintOn(theme, theme.trioOf(colour))).toEqual([]);
      }),
      RUNS,
    );
  });
});

test('any colour is made to read on any ground, such as a wash or a marker', () => {
  fc.assert(
    fc.property(anyColor, anyColor, (colour, ground) => {
      expect(reads(readableOn(colour, ground), ground)).toBe(true);
    }),
    RUNS,
  );
});
