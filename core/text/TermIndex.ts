const SLOTS = 8192;

export interface Term<Owner> {
  text: string;
  owners: Owner[];
}

/** Terms by how they hold a needle. */
export interface Matches<Owner> {
  exact: Term<Owner>[];
  /** Shortest first. */
  prefix: Term<Owner>[];
  inside: Term<Owner>[];
}

export const isLoneLetter = (text: string): boolean =>
  text.length === 1 && text >= 'a' && text <= 'z';

// Two pairs may share a slot, which only adds candidates.
const slotOf = (first: number, second: number): number =>
  (first * 131 + second) % SLOTS;

/** Finds texts by any part of them, through the pairs of characters they hold. */
export class TermIndex<Owner> {
  private readonly byText = new Map<string, Term<Owner>>();
  private readonly slots = new Array<Term<Owner>[] | null>(SLOTS).fill(null);

  /** Gives all the owners of that text, as a list that stays current. */
  add(text: string, owner: Owner): Owner[] {
    const known = this.byText.get(text);
    if (known) {
      known.owners.push(owner);
      return known.owners;
    }
    const term = {text, owners: [owner]};
    this.byText.set(text, term);
    for (let at = 0, previous = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (previous) {
        this.post(slotOf(previous, code), term);
      }
      if (!previous || code < 0x61 || code > 0x7a) {
        this.post(slotOf(0, code), term);
      }
      previous = code;
    }
    return term.owners;
  }

  remove(text: string, owner: Owner): void {
    const owners = this.ownersOf(text);
    owners.splice(owners.indexOf(owner), 1);
  }

  ownersOf(text: string): Owner[] {
    return this.byText.get(text)?.owners ?? [];
  }

  /** Every term that `find` could give, among others. */
  candidates(needle: string): Term<Owner>[] {
    let fewest = this.slots[slotOf(0, needle.charCodeAt(0))] ?? [];
    for (let at = 1; at < needle.length; at++) {
      const terms =
        this.slots[slotOf(needle.charCodeAt(at - 1), needle.charCodeAt(at))];
      if (!terms) {
        return [];
      }
      if (at === 1 || terms.length < fewest.length) {
        fewest = terms;
      }
    }
    return fewest;
  }

  /** A lone Latin letter is inside most texts, so it finds only those it starts. */
  find(needle: string): Matches<Owner> {
    const terms = this.candidates(needle);
    const bySurplus: Term<Owner>[][] = [[]];
    const inside: Term<Owner>[] = [];
    for (let index = 0; index < terms.length; index++) {
      const term = terms[index];
      const at = term.text.indexOf(needle);
      if (at > 0) {
        inside.push(term);
      } else if (at === 0) {
        (bySurplus[term.text.length - needle.length] ??= []).push(term);
      }
    }
    return {
      exact: bySurplus[0],
      prefix: ([] as Term<Owner>[]).concat(
        ...bySurplus.slice(1).filter(Boolean),
      ),
      inside: isLoneLetter(needle) ? [] : inside,
    };
  }

  private post(slot: number, term: Term<Owner>): void {
    const terms = this.slots[slot];
    if (!terms) {
      this.slots[slot] = [term];
    } else if (terms[terms.length - 1] !== term) {
      terms.push(term);
    }
  }
}
