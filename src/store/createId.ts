import { nanoid } from '@reduxjs/toolkit';

const ID_LENGTH = 10;

export function createId(): string {
  return nanoid(ID_LENGTH);
}
