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
  /** False only where the search was cut short, which takes more than 13 suppliers. */
  exact: boolean;
}

/** More than the 2^14 − 1 nodes that a search over 13 suppliers can have. It keeps a far larger one from hanging. */
const MAX_NODES = 20_000;

const UNDECIDED = 0;
const IN = 1;
const OUT = 2;

/** A line's bids, cheapest first, each as its excess over the cheapest. */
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
    .sort((a, b) => a.excess - b.excess);
  return { suppliers: kept.map(({ supplier }) => supplier), excess: kept.map(({ excess }) => excess) };
}

interface Survey {
  /** Shipping of those who are in, plus each line from whoever is cheapest and not out. */
  floor: number;
  /** Shipping of those who are in, plus each line from the cheapest of them; Infinity while they lack a line. */
  cost: number;
  /** What bringing an undecided supplier in saves on goods at least, and at most. */
  leastSaving: number[];
  mostSaving: number[];
}

function survey(lines: readonly Choices[], shipping: readonly number[], states: Uint8Array): Survey {
  const leastSaving = shipping.map(() => 0);
  const mostSaving = shipping.map(() => 0);
  let floor = shipping.reduce((sum, charge, supplier) => (states[supplier] === IN ? sum + charge : sum), 0);
  let cost = floor;
  for (const { suppliers, excess } of lines) {
    const count = suppliers.length;
    let best = 0;
    while (best < count && states[suppliers[best]!] === OUT) best++;
    if (best === count) return { floor: Infinity, cost: Infinity, leastSaving, mostSaving };
    let firstIn = best;
    while (firstIn < count && states[suppliers[firstIn]!] !== IN) firstIn++;
    const paid = excess[firstIn] ?? Infinity;
    floor += excess[best]!;
    cost += paid;
    if (firstIn === best) continue;
    let second = best + 1;
    while (second < count && states[suppliers[second]!] === OUT) second++;
    leastSaving[suppliers[best]!]! += (excess[second] ?? Infinity) - excess[best]!;
    for (let bid = best; bid < firstIn; bid++) mostSaving[suppliers[bid]!]! += paid - excess[bid]!;
  }
  return { floor, cost, leastSaving, mostSaving };
}

/** Takes out, one at a time, each supplier whose shipping is not earned back. */
function pruned(lines: readonly Choices[], shipping: readonly number[], start: Uint8Array): Uint8Array {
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
  const lines = bidsByLine.map((bids) => worthwhile(bids, shippingBySupplier));
  const shipping = shippingBySupplier.map(Number);
  let best = pruned(lines, shipping, new Uint8Array(shipping.length).fill(IN));
  let bestCost = survey(lines, shipping, best).cost;
  let nodes = 0;

  const search = (states: Uint8Array): void => {
    if (++nodes > MAX_NODES) return;
    for (;;) {
      const { floor, cost, leastSaving, mostSaving } = survey(lines, shipping, states);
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
        } else if (next < 0 || isMorePromising(supplier, next, leastSaving, mostSaving, shipping)) next = supplier;
      }
      if (boundFromBelow >= bestCost || (cost < Infinity && boundFromAbove >= bestCost)) return;
      if (fixed) continue;
      if (next < 0) return;
      for (const state of [IN, OUT]) {
        const branch = states.slice();
        branch[next] = state;
        search(branch);
      }
      return;
    }
  };
  search(new Uint8Array(shipping.length));

  // Between equally cheap splits, leave out a supplier who adds nothing.
  const chosen = pruned(lines, shipping, best);
  return {
    supplierOfLine: lines.map(({ suppliers }) => suppliers.find((supplier) => chosen[supplier] === IN)!),
    exact: nodes <= MAX_NODES,
  };
}

function isMorePromising(
  a: number,
  b: number,
  leastSaving: readonly number[],
  mostSaving: readonly number[],
  shipping: readonly number[],
): boolean {
  const saving = mostSaving[a] === mostSaving[b] ? leastSaving : mostSaving;
  return saving[a]! - shipping[a]! > saving[b]! - shipping[b]!;
}
