import fc from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import {
  addCredit,
  readPrice,
  totalsOf,
  undoCredit,
} from '../../core/tools/Credits';
import {drawFrom} from '../../core/tools/Draw';
import {
  endCredit,
  leftMs,
  NEW_QUEUE,
  pauseQueue,
  queueAt,
  resetQueue,
  setQueue,
  startQueue,
  waitMs,
} from '../../core/tools/Queue';

const MINUTE = 60_000;

describe('the queue', () => {
  const behind = (ahead, cabinets) =>
    setQueue({...NEW_QUEUE, minutes: 10, cabinets}, 'ahead', ahead);

  test.each([
    [3, 1, 30],
    [4, 2, 20],
    [3, 2, 10],
    [1, 2, 0],
  ])('%i ahead on %i cabinets is %i minutes', (ahead, cabinets, minutes) => {
    expect(waitMs(behind(ahead, cabinets), 0)).toBe(minutes * MINUTE);
  });

  test('keeps the time of the turn however long nobody looks', () => {
    const started = startQueue(behind(7, 2), 0);
    const later = queueAt(started, 25 * MINUTE);
    expect([later.ahead, waitMs(later, 25 * MINUTE)]).toEqual([3, 5 * MINUTE]);

    const turn = queueAt(started, 5000 * MINUTE);
    expect(turn).toMatchObject({phase: 'turn', ahead: 1});
    expect(queueAt(startQueue(turn, 0), 10 * MINUTE).phase).toBe('over');
    expect(resetQueue(turn)).toMatchObject({phase: 'ready', ahead: 7});
  });

  test('pauses, takes a new length and moves on early', () => {
    const paused = pauseQueue(startQueue(behind(3, 1), 0), 4 * MINUTE);
    const resumed = startQueue(queueAt(paused, 60 * MINUTE), 60 * MINUTE);
    expect(leftMs(resumed, 60 * MINUTE)).toBe(6 * MINUTE);

    const longer = setQueue(resumed, 'minutes', 12);
    expect(leftMs(longer, 60 * MINUTE)).toBe(8 * MINUTE);
    expect(waitMs(endCredit(longer, 61 * MINUTE), 61 * MINUTE)).toBe(
      24 * MINUTE,
    );
  });

  test('ends the wait when the last player ahead leaves, or a cabinet opens', () => {
    const waiting = startQueue(behind(1, 1), 0);
    const alone = setQueue(waiting, 'ahead', 0);
    expect(alone.phase).toBe('turn');
    expect(setQueue(waiting, 'cabinets', 2).phase).toBe('turn');
    expect(resetQueue(alone).ahead).toBe(1);

    const playing = startQueue(alone, 4 * MINUTE);
    expect(leftMs(playing, 4 * MINUTE)).toBe(10 * MINUTE);
    expect(setQueue(playing, 'cabinets', 2).phase).toBe('running');
  });
});

describe('credits', () => {
  test.each([
    ['1.15', 'USD', 1150],
    ['1,5 €', 'EUR', 1500],
    ['1,000', 'KRW', 1000000],
    ['15.000', 'IDR', 15000000],
    ['１００円', 'JPY', 100000],
    ['NT$30', 'TWD', 30000],
    ['7.5', 'tokens', 7500],
    ['0.125', 'KWD', 125],
    ['1.250', 'KWD', 1250],
    ['1,250', 'TND', 1250],
    ['0', 'USD', 0],
    ['0.125', 'USD', undefined],
    ['100.5', 'JPY', undefined],
    ['1$5', 'USD', undefined],
    ['-1', 'USD', undefined],
    ['', 'USD', undefined],
  ])('the price %j in %s is %j thousandths', (text, unit, thousandths) => {
    expect(readPrice(text, unit)?.thousandths).toBe(thousandths);
  });

  test('each keeps its price and unit, and undo takes back the latest', () => {
    const dime = {unit: 'USD', thousandths: 100};
    const yen = {unit: 'JPY', thousandths: 100000};
    const runs = [dime, dime, yen, dime].reduce(addCredit, []);
    expect(totalsOf(runs)).toEqual([{unit: 'USD', thousandths: 300}, yen]);
    expect(totalsOf(undoCredit(undoCredit(undoCredit(runs))))).toEqual([dime]);
  });
});

describe('a draw', () => {
  test('repeats nothing until the pool is spent, and never within itself', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 12}),
        fc.array(fc.integer({min: 1, max: 4}), {minLength: 20}),
        fc.infiniteStream(fc.nat(999)),
        (poolSize, sizes, numbers) => {
          const pool = range(poolSize).map(String);
          const all = [];
          let draw = {drawn: ['outside the pool']};
          for (const size of sizes) {
            draw = drawFrom(
              pool,
              draw.drawn,
              size,
              () => numbers.next().value / 1000,
            );
            expect(new Set(draw.picks).size).toBe(Math.min(size, poolSize));
            all.push(...draw.picks);
          }
          for (let start = 0; start < all.length; start += poolSize) {
            const round = all.slice(start, start + poolSize);
            expect(new Set(round).size).toBe(round.length);
          }
          expect(draw.drawn).toContain('outside the pool');
        },
      ),
      {seed: 6},
    );
  });

  test('remembers across a change of filter, and refills only the spent pool', () => {
    const first = () => 0;
    const wide = drawFrom([...'abcde'], [], 3, first);
    const narrow = drawFrom([...'cd'], wide.drawn, 2, first);
    expect([wide.picks, narrow.picks]).toEqual([[...'abc'], [...'dc']]);
    expect(drawFrom([...'abe'], narrow.drawn, 1, first).picks).toEqual(['e']);
  });

  test('gives every song that is left the same share', () => {
    const picks = range(300).flatMap(
      step => drawFrom([...'abcd'], ['b'], 1, () => (step + 0.5) / 300).picks,
    );
    expect(countBy(picks)).toEqual({a: 100, c: 100, d: 100});
  });
});
