/**
 * The cheapest way to buy lines from suppliers who each charge shipping once: the uncapacitated facility location
 * problem, solved by branch and bound with Khumawala's two rules for fixing a supplier in or out.
 */

/** One supplier's price for a line, in minor units of the common currency. */
export interface Bid {
  supplier: number;
  cost: bigint;
}

export interface Split {
  /** The supplier of each line. */
  supplierOfLine: number[];
  /** False only where the search was cut short, which takes more than 15 suppliers. */
  exact: boolean;
}

/** The search can grow as 2^suppliers. Beyond this many, it stops after so many looks at a line, and says so. */
const ALWAYS_EXACT_SUPPLIERS = 15;
const MAX_LINE_VISITS = 2_000_000;

const UNDECIDED = 0;
const IN = 1;
const OUT = 2;

/**
 * A line's bids, cheapest first, each as its excess over the cheapest. They end with one more supplier, who is always
 * in and infinitely dear, so that no loop has to watch for the end.
 */
interface Choices {
  suppliers: number[];
  excess: number[];
}

/**
 * Drops each bid that is dearer than another bid plus that one's shipping. The excesses left are no larger than a
 * shipping charge, so the search can add them exactly as plain numbers.
 */
function worthwhile(bids: readonly Bid[], shipping: readonly bigint[]): Choices {
  let cheapest = bids[0]!.cost;
  let delivered = cheapest + shipping[bids[0]!.supplier]!;
  for (const { supplier, cost } of bids) {
    if (cost < cheapest) cheapest = cost;
    if (cost + shipping[supplier]! < delivered) delivered = cost + shipping[supplier]!;
  }
  const kept = bids
    .filter(({ cost }) => cost <= delivered)
    .map(({ supplier, cost }) => ({ supplier, excess: Number(cost - cheapest) }))
    .sort((a, b) => a.excess - b.excess)
    .concat({ supplier: shipping.length, excess: Infinity });
  return { suppliers: kept.map(({ supplier }) => supplier), excess: kept.map(({ excess }) => excess) };
}

/** What is known once some suppliers are in and some are out. */
interface Survey {
  /** The lines that an undecided supplier could still win, and what all the others come to. */
  open: Choices[];
  settled: number;
  /** Shipping of those who are in, plus each line from whoever is cheapest and not out. */
  floor: number;
  /** Shipping of those who are in, plus each line from the cheapest of them; Infinity while they lack a line. */
  cost: number;
  /** What bringing an undecided supplier in saves on goods at least, and at most. */
  leastSaving: number[];
  mostSaving: number[];
}

type Remainder = Pick<Survey, 'open' | 'settled'>;

function survey(remainder: Remainder, shipping: readonly number[], states: Uint8Array): Survey {
  const leastSaving = new Array<number>(shipping.length).fill(0);
  const mostSaving = leastSaving.slice();
  const open: Choices[] = [];
  let { settled } = remainder;
  let floor = 0;
  for (let supplier = 0; supplier < shipping.length; supplier++)
    if (states[supplier] === IN) floor += shipping[supplier]!;
  let cost = floor;
  // A counted loop, because `for … of` is slower without a JIT, as on a phone.
  for (let index = 0, lines = remainder.open; index < lines.length; index++) {
    const line = lines[index]!;
    const { suppliers, excess } = line;
    let best = 0;
    let state: number;
    while ((state = states[suppliers[best]!]!) === OUT) best++;
    const cheapest = excess[best]!;
    if (state === IN) {
      settled += cheapest;
      continue;
    }
    open.push(line);
    let second = best + 1;
    while ((state = states[suppliers[second]!]!) === OUT) second++;
    let firstIn = second;
    while (state !== IN) state = states[suppliers[++firstIn]!]!;
    const paid = excess[firstIn]!;
    floor += cheapest;
    cost += paid;
    leastSaving[suppliers[best]!]! += excess[second]! - cheapest;
    for (let bid = best; bid < firstIn; bid++) mostSaving[suppliers[bid]!]! += paid - excess[bid]!;
  }
  return { open, settled, floor: floor + settled, cost: cost + settled, leastSaving, mostSaving };
}

/** Takes out, one at a time, each supplier whose shipping is not earned back. */
function pruned(lines: Remainder, shipping: readonly number[], start: Uint8Array): Uint8Array {
  const states = start.slice();
  let { cost } = survey(lines, shipping, states);
  // The dearest shipping is tried first.
  for (const supplier of [...shipping.keys()].sort((a, b) => shipping[b]! - shipping[a]!)) {
    if (states[supplier] !== IN) continue;
    states[supplier] = OUT;
    const without = survey(lines, shipping, states).cost;
    if (without <= cost) cost = without;
    else states[supplier] = IN;
  }
  return states;
}

/** Every line needs at least one bid. */
export function cheapestSplit(bidsByLine: readonly (readonly Bid[])[], shippingBySupplier: readonly bigint[]): Split {
  const lines = { open: bidsByLine.map((bids) => worthwhile(bids, shippingBySupplier)), settled: 0 };
  const shipping = shippingBySupplier.map(Number);
  let best = pruned(lines, shipping, new Uint8Array(shipping.length + 1).fill(IN));
  let bestCost = survey(lines, shipping, best).cost;
  let visitsLeft = shipping.length > ALWAYS_EXACT_SUPPLIERS ? MAX_LINE_VISITS : Infinity;
  let exact = true;

  const search = (states: Uint8Array, from: Remainder): void => {
    exact &&= visitsLeft > 0;
    if (!exact) return;
    for (let known = survey(from, shipping, states); ; known = survey(known, shipping, states)) {
      const { floor, cost, leastSaving, mostSaving } = known;
      visitsLeft -= known.open.length + shipping.length;
      if (cost < bestCost) {
        best = states.slice();
        bestCost = cost;
      }
      if (floor >= bestCost) return;
      // An undecided supplier costs its shipping if it comes in, and at least its least saving if it stays out.
      let boundFromBelow = floor;
      // Savings overlap, so together they never bring more than their sum.
      let boundFromAbove = cost;
      let next = -1;
      let fixed = false;
      for (let supplier = 0; supplier < shipping.length; supplier++) {
        if (states[supplier] !== UNDECIDED) continue;
        const charge = shipping[supplier]!;
        const gain = mostSaving[supplier]! - charge;
        boundFromBelow += Math.min(charge, leastSaving[supplier]!);
        if (gain > 0 && cost < Infinity) boundFromAbove -= gain;
        if (gain <= 0 || leastSaving[supplier]! >= charge) {
          states[supplier] = gain <= 0 ? OUT : IN;
          fixed = true;
        } else if (next < 0 || (charge - shipping[next]! || mostSaving[supplier]! - mostSaving[next]!) > 0) {
          // Deciding on the dearest shipping first moves the bounds furthest.
          next = supplier;
        }
      }
      if (boundFromBelow >= bestCost || (cost < Infinity && boundFromAbove >= bestCost)) return;
      if (fixed) continue;
      if (next < 0) return;
      for (const state of [IN, OUT]) {
        const branch = states.slice();
        branch[next] = state;
        search(branch, known);
      }
      return;
    }
  };
  search(new Uint8Array(shipping.length + 1).fill(IN, shipping.length), lines);

  // Between equally cheap splits, leave out a supplier who adds nothing.
  const chosen = pruned(lines, shipping, best);
  return {
    supplierOfLine: lines.open.map(({ suppliers }) => suppliers.find((supplier) => chosen[supplier] === IN)!),
    exact,
  };
}
