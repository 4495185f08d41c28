import { en } from './en';
import { sv } from './sv';

export type { Phrases } from './en';
export const PHRASES = { en, sv };
