const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Hands out a map's space, first come first served. A box is centered on its `x` and `y`. */
export function createRoom(taken = []) {
  return {
    claim(box) {
      const isFree = !taken.some((other) => overlap(box, other));
      if (isFree) taken.push(box);
      return isFree;
    },
  };
}
