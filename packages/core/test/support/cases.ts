import { readFileSync } from 'node:fs';

export const readCases = (name) =>
  JSON.parse(readFileSync(new URL(`../cases/${name}.json`, import.meta.url), 'utf8'));

export const householdCase = (name) => readCases('score').find((entry) => entry.name === name).input;
