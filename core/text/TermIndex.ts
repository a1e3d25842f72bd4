const SLOTS = 8192;
const LAST_ASCII = 0x7f;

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

// Two pairs may share a slot, which only adds candidates.
const slotOf = (first: number, second: number): number =>
  (first * 131 + second) % SLOTS;

/** Finds texts by any part of them, through the pairs of characters they hold. */
export class TermIndex<Owner> {
  private readonly terms: Term<Owner>[] = [];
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
    this.terms.push(term);
    for (let at = 0, previous = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (previous) {
        this.post(slotOf(previous, code), term);
      }
      // A lone Latin letter is in too many texts to be worth listing.
      if (code > LAST_ASCII) {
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

  /** Every term that holds the needle, among a few that do not. */
  candidates(needle: string): Term<Owner>[] {
    const first = needle.charCodeAt(0);
    let fewest = first > LAST_ASCII ? this.slots[slotOf(0, first)] : this.terms;
    for (let at = 1; fewest && at < needle.length; at++) {
      const terms =
        this.slots[slotOf(needle.charCodeAt(at - 1), needle.charCodeAt(at))];
      if (!terms || terms.length < fewest.length) {
        fewest = terms;
      }
    }
    return fewest ?? [];
  }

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
    return {exact: bySurplus[0], prefix: bySurplus.slice(1).flat(), inside};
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
