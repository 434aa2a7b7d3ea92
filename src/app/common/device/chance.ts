import type { Random } from '../../models/random';

export const random: Random = Math.random;

/** 64 random bits. `crypto.randomUUID` is longer, and missing on pages served over plain HTTP. */
export const newId = (): string => crypto.getRandomValues(new BigUint64Array(1))[0]?.toString(36) ?? '';
