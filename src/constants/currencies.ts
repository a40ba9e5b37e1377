type Currency = { name: string; symbols: string[] };

/** The currencies that the picker offers beside the device's own, with the symbols that people type. */
export const CURRENCIES: Record<string, Currency | undefined> = {
  USD: { name: 'US dollar', symbols: ['US$', '$'] },
  EUR: { name: 'Euro', symbols: ['€'] },
  JPY: { name: 'Japanese yen', symbols: ['¥', '円'] },
  GBP: { name: 'British pound', symbols: ['£'] },
  AED: { name: 'UAE dirham', symbols: [] },
  AUD: { name: 'Australian dollar', symbols: ['A$', '$'] },
  BRL: { name: 'Brazilian real', symbols: ['R$'] },
  CAD: { name: 'Canadian dollar', symbols: ['CA$', '$'] },
  CHF: { name: 'Swiss franc', symbols: ['Fr.'] },
  CNY: { name: 'Chinese yuan', symbols: ['¥', '元'] },
  CZK: { name: 'Czech koruna', symbols: ['Kč'] },
  DKK: { name: 'Danish krone', symbols: ['kr.', 'kr'] },
  INR: { name: 'Indian rupee', symbols: ['₹'] },
  KRW: { name: 'South Korean won', symbols: ['₩', '원'] },
  MXN: { name: 'Mexican peso', symbols: ['MX$', '$'] },
  MYR: { name: 'Malaysian ringgit', symbols: ['RM'] },
  NOK: { name: 'Norwegian krone', symbols: ['kr'] },
  NZD: { name: 'New Zealand dollar', symbols: ['NZ$', '$'] },
  PLN: { name: 'Polish złoty', symbols: ['zł'] },
  SEK: { name: 'Swedish krona', symbols: ['kr'] },
  THB: { name: 'Thai baht', symbols: ['฿'] },
  ZAR: { name: 'South African rand', symbols: ['R'] },
};
