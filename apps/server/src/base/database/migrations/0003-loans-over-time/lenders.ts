/** The lenders that 0.2.0 knew. After `=` come a lender's other names. */
const KNOWN = `Avanza, Bluestep, Dalslands Sparbank, Danske Bank, Falkenbergs Sparbank, Fryksdalens Sparbank,
  Handelsbanken=Stadshypotek=Svenska Handelsbanken=SHB, Hypoteket, Hälsinglands Sparbank, ICA Banken, Ikano Bank,
  JAK Medlemsbank=JAK, Laholms Sparbank, Landshypotek, Leksands Sparbank, Länsförsäkringar=LF, Marginalen Bank,
  Nordax, Nordea, Nordnet, Orusts Sparbank, Other lender=Annan långivare, Roslagens Sparbank, Sala Sparbank, SBAB,
  SEB=Skandinaviska Enskilda Banken, Skandia=Skandiabanken, Sparbanken Alingsås, Sparbanken i Enköping,
  Sparbanken i Karlshamn, Sparbanken Lidköping, Sparbanken Nord, Sparbanken Sjuhärad, Sparbanken Skaraborg,
  Sparbanken Skåne, Sparbanken Syd, Stabelo, Svea Bank, Swedbank, Sörmlands Sparbank, Tjörns Sparbank,
  Ulricehamns Sparbank, Varbergs Sparbank, Westra Wermlands Sparbank, Ålandsbanken, Ölands Bank`;

const COMPANY = /\b(abp?|a\/s|asa|publ|bank(en)?|hypotek|bolan|sverige|filial)\b|[().,]/g;
const GAPS = /[\s\p{Pd}\u2212]/gu;

/** The whole name, and the brand without the words for its company. */
function keysOf(name: string): [whole: string, brand: string] {
  const plain = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return [plain.replace(GAPS, ''), plain.replace(COMPANY, '').replace(GAPS, '')];
}

const knownByKey = new Map(
  KNOWN.split(/,\s+/).flatMap((entry) => {
    const [name = '', ...others] = entry.split('=');
    return [name, ...others].flatMap(keysOf).map((key) => [key, name] as const);
  }),
);

/** Gives one spelling for each of a household's lenders: the known one, else the first that it met. */
export function lenderSpeller(namedByBanks: string[]): (lender: string) => string {
  const met = new Map(namedByBanks.map((name) => [keysOf(name)[0], name]));
  return (lender) => {
    const [whole, brand] = keysOf(lender);
    const spelling = knownByKey.get(whole) ?? knownByKey.get(brand) ?? met.get(whole) ?? lender;
    met.set(whole, spelling);
    return spelling;
  };
}
