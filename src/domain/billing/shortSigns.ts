/** Unicode CLDR's narrow symbols, each before its currencies. Hermes's `Intl` lacks them. */
const SHORT_SIGNS = `
  $ ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUC CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD
  SGD SRD TTD TWD USD UYU XCD, £ FKP GBP GIP SHP SSP SYP, € EUR, ¥ CNY JPY, kr DKK ISK NOK SEK,
  Rs LKR MUR NPR PKR, ₩ KPW KRW, Ar MGA, Bs BOB, C$ NIO, CF KMF, Db STN, E£ EGP, FG GNF, Ft HUF,
  GH₵ GHS, K MMK, Kč CZK, KM BAM, Kz AOA, L HNL, L£ LBP, lei RON, P BWP, Q GTQ, R ZAR, R$ BRL,
  RF RWF, RM MYR, Rp IDR, T$ TOP, ZK ZMW, zł PLN, ֏ AMD, ₼ AZN, ৳ BDT, ₡ CRC, ₾ GEL, ₪ ILS, ₹ INR,
  ៛ KHR, ₸ KZT, ₭ LAK, ₮ MNT, ₦ NGN, ₱ PHP, ₲ PYG, ₽ RUB, ฿ THB, ₺ TRY, ₴ UAH, ₫ VND,
  \u060b AFN, \u20c0 KGS`;

const GROUPS = SHORT_SIGNS.split(',').map((group) => group.trim().split(/\s+/));

/** What a currency is called at home: `kr` for SEK. One with no sign goes by its code. */
export function shortSignOf(currency: string): string {
  return GROUPS.find((group) => group.includes(currency))?.[0] ?? currency;
}
