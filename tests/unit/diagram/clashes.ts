import { shiftOf } from '@/documents/diagram/arrangement';

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The overlapping pairs of `{ name, box }` within one list, or between two. */
export function clashes(some, others, isAllowed = () => false) {
  const found = [];
  some.forEach((one, index) => {
    const rest = others ?? some;
    for (let next = others ? 0 : index + 1; next < rest.length; next++) {
      const other = rest[next];
      if (overlap(one.box, other.box) && !isAllowed(one, other)) found.push(`${one.name} meets ${other.name}`);
    }
  });
  return found;
}

export const boxesOfRoute = (route) =>
  route.slice(1).map((to, index) => {
    const from = route[index];
    const [left, right] = from.x < to.x ? [from.x, to.x] : [to.x, from.x];
    const [top, bottom] = from.y < to.y ? [from.y, to.y] : [to.y, from.y];
    return { left, top, right, bottom };
  });

const heading = (from, to) => (to.x > from.x ? 'right' : to.x < from.x ? 'left' : to.y > from.y ? 'down' : 'up');

/** Pipes that slant, miss a port, or (unless `anySide`) meet it from the wrong side. */
export function routeFaults({ plan, routes, moved }, anySide = false) {
  return plan.pipes.flatMap(({ from, to }, index) => {
    const route = routes[index];
    const meets = ({ part, port }, end, next) => {
      const { at, side } = part.ports[port];
      const shift = shiftOf(part.node, moved);
      return end.x === at.x + shift.x && end.y === at.y + shift.y && (anySide || heading(end, next) === side);
    };
    const square = boxesOfRoute(route).every(({ left, top, right, bottom }) => left === right || top === bottom);
    const sound = square && meets(from, route[0], route[1]) && meets(to, route.at(-1), route.at(-2));
    return sound ? [] : [`${from.part.symbol}.${from.port} to ${to.part.symbol}.${to.port}: ${JSON.stringify(route)}`];
  });
}
