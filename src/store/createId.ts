import { nanoid } from '@reduxjs/toolkit';

const PREFIX_LENGTH = 8;
const COUNTER_LENGTH = 2;
const COUNTER_RADIX = 36;

let prefix = '';
let counter = 0;

/**
 * Returns an id of 10 characters. Consecutive ids share a random prefix, which
 * makes a backup smaller and faster to compress than fully random ids would.
 */
export function createId(): string {
  if (counter === 0) {
    prefix = nanoid(PREFIX_LENGTH);
  }
  const id =
    prefix + counter.toString(COUNTER_RADIX).padStart(COUNTER_LENGTH, '0');
  counter = (counter + 1) % COUNTER_RADIX ** COUNTER_LENGTH;
  return id;
}
