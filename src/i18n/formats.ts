import type { Language } from '../domain/language';

const noBreakSpace = '\u00a0';

/** Intl formatters are slow to make, so each is made once, when first needed. */
function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

// Always en-US, with the marks swapped for Spanish: `es` leaves four digits ungrouped.
const trimmed = once(() => new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 }));
const withCents = once(() => new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 }));

export function createFormats(language: Language) {
  const spanish = language === 'es';
  const localise = (text: string) =>
    spanish ? text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')) : text;

  const number = (value: number) => localise(trimmed().format(value));
  const amount = (value: number) => localise(withCents().format(value));
  const percent = (value: number) => `${number(value)}${spanish ? noBreakSpace : ''}%`;

  function dateFormat(options: Intl.DateTimeFormatOptions) {
    const formatter = once(() => new Intl.DateTimeFormat(language, options));
    return (timestamp: string) => formatter().format(new Date(timestamp));
  }

  return {
    number,
    amount,
    signed: (value: number) =>
      value === 0 ? '0' : `${value < 0 ? '−' : '+'}${number(Math.abs(value))}`,
    percent,
    /** A ratio in prose, to one decimal. */
    share: (value: number) => percent(Math.round(value * 10) / 10),
    money(value: number, symbol: string) {
      if (spanish && symbol === '€') return `${amount(value)}${noBreakSpace}€`;
      return `${symbol}${/[$€£¥₡₱₲₹]$/.test(symbol) ? '' : noBreakSpace}${amount(value)}`;
    },
    date: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    time: dateFormat({ hour: 'numeric', minute: '2-digit' }),
    month: dateFormat({ month: 'long', year: 'numeric' }),
  };
}
