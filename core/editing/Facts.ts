import unionBy from 'lodash/unionBy';

/** One thing that a record says, in words. */
export interface Fact {
  key: string;
  label: string;
  value: string;
  /** The same field by field, so that an edit shows only what it touched. */
  parts?: Fact[];
}

/** A side that lacks the fact is empty. */
export interface FactChange {
  key: string;
  label: string;
  before: string;
  after: string;
}

export const changesBetween = (earlier: Fact[], later: Fact[]): FactChange[] =>
  unionBy(later, earlier, 'key').flatMap(({key, label}) => {
    const [was, now] = [earlier, later].map(facts =>
      facts.find(fact => fact.key === key),
    );
    if (was?.parts && now?.parts) {
      return changesBetween(was.parts, now.parts);
    }
    const [before, after] = [was?.value ?? '', now?.value ?? ''];
    return before === after ? [] : {key, label, before, after};
  });
