import type { Language } from './types';

export const SIGN_METHODS = ['id_sign', 'login'] as const;
export type SignMethod = (typeof SIGN_METHODS)[number];

export interface Lender {
  code: string;
  name: string;
  method: SignMethod;
}

// prettier-ignore
const ID_SIGN_LENDERS = [
  'Swedbank', 'Handelsbanken', 'Nordea', 'SEB', 'SBAB', 'Länsförsäkringar', 'Danske Bank', 'Skandia',
  'ICA Banken', 'Ålandsbanken', 'Sparbanken Syd', 'Dalslands Sparbank', 'Falkenbergs Sparbank',
  'Fryksdalens Sparbank', 'Hälsinglands Sparbank', 'Laholms Sparbank', 'Leksands Sparbank', 'Orusts Sparbank',
  'Roslagens Sparbank', 'Sala Sparbank', 'Sparbanken Alingsås', 'Sparbanken i Enköping',
  'Sparbanken i Karlshamn', 'Sparbanken Lidköping', 'Sparbanken Nord', 'Sparbanken Sjuhärad',
  'Sparbanken Skaraborg', 'Sparbanken Skåne', 'Sörmlands Sparbank', 'Tjörns Sparbank', 'Ulricehamns Sparbank',
  'Varbergs Sparbank', 'Westra Wermlands Sparbank', 'Ölands Bank',
];

// prettier-ignore
const LOGIN_LENDERS = [
  'Avanza', 'Bluestep', 'Hypoteket', 'Ikano Bank', 'JAK Medlemsbank', 'Landshypotek', 'Marginalen Bank',
  'Nordax', 'Nordnet', 'Stabelo', 'Svea Bank',
];

/** Lower case without accents, for searching. */
export const foldText = (text: string): string =>
  text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const lenderCode = (name: string): string => foldText(name).replace(/\s+/g, '-');

/** Lenders and loan numbers are the same when their keys are: case, accents, spaces and hyphens do not count. */
export const matchKey = (text: string): string => foldText(text).replace(/[\s\u2010-\u2015\u2212-]/g, '');

/** Equal for two ways of writing one loan number. Leading zeros count. */
export const loanNumberKey = (loanNumber: string): string =>
  loanNumber.replace(/[\s\p{Pd}\u2212\p{Cf}]/gu, '').toLowerCase();

const listed = (names: string[], method: SignMethod) =>
  names.map((name): Lender => ({ code: lenderCode(name), name, method }));

export const LENDERS: readonly Lender[] = [
  ...listed(ID_SIGN_LENDERS, 'id_sign'),
  ...listed(LOGIN_LENDERS, 'login'),
];

/** What statements add to a lender's name: its legal form, or the word for its mortgage company. */
const COMPANY_WORDS = /\b(ab|abp|a\/s|asa|publ|bank|banken|hypotek|bolan|sverige|filial)\b|[().,]/g;
const brandKey = (name: string): string => matchKey(foldText(name).replace(COMPANY_WORDS, ' '));

const OTHER_NAMES = {
  Stadshypotek: 'Handelsbanken',
  'Svenska Handelsbanken': 'Handelsbanken',
  SHB: 'Handelsbanken',
  'Skandinaviska Enskilda Banken': 'SEB',
  Skandiabanken: 'Skandia',
  LF: 'Länsförsäkringar',
  JAK: 'JAK Medlemsbank',
};

const NAMES = [...LENDERS.map(({ name }) => [name, name] as const), ...Object.entries(OTHER_NAMES)];
let namesByKey: Map<string, string> | undefined;

/** The listed name of the lender that `text` means, such as Swedbank for `Swedbank Hypotek AB`. */
export function knownLenderName(text: string): string | null {
  namesByKey ??= new Map(
    NAMES.flatMap(([spelling, name]) => [
      [matchKey(spelling), name],
      [brandKey(spelling), name],
    ]),
  );
  return namesByKey.get(matchKey(text)) ?? namesByKey.get(brandKey(text)) ?? null;
}

const UNNAMED_LENDER_LABEL = { en: 'Other lender', sv: 'Annan långivare' };

/** What is stored until the user names the lender. */
export const UNNAMED_LENDER = UNNAMED_LENDER_LABEL.en;

export const isUnnamedLender = (name: string): boolean =>
  name === UNNAMED_LENDER_LABEL.en || name === UNNAMED_LENDER_LABEL.sv;

export const lenderLabel = (name: string, language: Language): string =>
  isUnnamedLender(name) ? UNNAMED_LENDER_LABEL[language] : name;
