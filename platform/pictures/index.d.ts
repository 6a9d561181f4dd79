import type { Pictures } from './types';

export const pictures: Pictures;
