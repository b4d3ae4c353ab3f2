import { obstacleTo, tooClose, type Commitments } from './shift-rules';
import type { Span } from './spans';

/** How many slots may change hands in the search for one open slot's person. */
export const MAX_HANDOVERS = 50;

export interface Candidate extends Commitments {
  userId: string;
  /** Milliseconds of the shifts that this person already has in the week. */
  load: number;
}

type Taker = Candidate & { taken: Set<Span> };

class Roster {
  readonly holders = new Map<Span, Taker>();
  private readonly people: Taker[];

  constructor(candidates: Candidate[]) {
    this.people = candidates.map(person => ({ ...person, taken: new Set() }));
  }

  private give(slot: Span, person: Taker | undefined): void {
    const length = slot.end - slot.start;
    const former = this.holders.get(slot);
    if (former) {
      former.taken.delete(slot);
      former.load -= length;
      this.holders.delete(slot);
    }
    if (person) {
      person.taken.add(slot);
      person.load += length;
      this.holders.set(slot, person);
    }
  }

  /**
   * Gives a slot to the free person with the fewest hours. Where nobody is free, it goes to someone
   * whose slots in its way can be handed on in turn, at most `handovers` in all.
   */
  fill(open: Span, handovers: number): boolean {
    let left = handovers;
    const moved = new Set([open]);
    const undo: Array<[Span, Taker | undefined]> = [];
    const move = (slot: Span, person?: Taker): void => {
      undo.push([slot, this.holders.get(slot)]);
      this.give(slot, person);
    };

    const place = (slot: Span): boolean => {
      const able = this.people
        .filter(person => !obstacleTo(slot, person))
        .map(person => ({ person, inTheWay: [...person.taken].filter(own => tooClose(own, slot)) }))
        .sort((a, b) => a.inTheWay.length - b.inTheWay.length || a.person.load - b.person.load);
      return able.some(({ person, inTheWay }) => {
        if (left < inTheWay.length || inTheWay.some(own => moved.has(own))) {
          return false;
        }
        left -= inTheWay.length;
        const mark = undo.length;
        for (const own of inTheWay) {
          moved.add(own);
          move(own);
        }
        move(slot, person);
        if (inTheWay.every(place)) {
          return true;
        }
        for (const [undone, former] of undo.splice(mark).reverse()) {
          this.give(undone, former);
          moved.delete(undone);
        }
        moved.add(slot);
        return false;
      });
    };
    return place(open);
  }

  /** Tells whether any open slot was filled. */
  fillOpen(slots: Span[], handovers: number): boolean {
    const before = this.holders.size;
    const hopeless = new Set<string>();
    for (const slot of slots) {
      const time = `${slot.start} ${slot.end}`;
      if (!this.holders.has(slot) && !hopeless.has(time) && !this.fill(slot, handovers)) {
        hopeless.add(time);
      }
    }
    return this.holders.size > before;
  }
}

/** Who takes each of the slots, which are given earliest first. An open one is missing. */
export function staffSlots(slots: Span[], candidates: Candidate[]): Map<Span, Candidate> {
  const roster = new Roster(candidates);
  roster.fillOpen(slots, 0);
  // A handover can free someone for a slot that was passed over.
  if (roster.fillOpen(slots, MAX_HANDOVERS)) {
    roster.fillOpen(slots, 0);
  }
  return roster.holders;
}
