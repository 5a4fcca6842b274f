import { createHash } from 'node:crypto';

const hash = (text) => createHash('sha256').update(text).digest().readUInt32BE();

/** Repeatable choices from a number or a string. Each `topic` has a sequence of its own. */
export function diceFor(seed, topic) {
  let state = hash(`${topic}:${seed}`);
  const turn = Number.isInteger(seed) ? Math.abs(seed) : hash(`${seed}`);

  function roll() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (odds) => roll() < odds,
    pick: (choices) => choices[Math.floor(roll() * choices.length)],
    // Unlike `pick`, never gives consecutive seeds the same entry.
    inTurn: (choices) => choices[turn % choices.length],
  };
}
