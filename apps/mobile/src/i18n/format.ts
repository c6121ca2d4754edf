import type { TFunction } from 'i18next';

export interface Formats {
  number(value: number): string;
  percent(fraction: number): string;
  size(bytes: number): string;
  date(date: Date): string;
  dayAndMonth(date: Date): string;
}

export function createFormats(language: string, t: TFunction): Formats {
  const number = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const percent = new Intl.NumberFormat(language, { style: 'percent' });
  const date = new Intl.DateTimeFormat(language, { year: 'numeric', month: 'short', day: 'numeric' });
  const dayAndMonth = new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' });
  return {
    number: (value) => number.format(value),
    // Rounded down, so that 100% means done.
    percent: (fraction) => percent.format(Math.floor(fraction * 100) / 100),
    size: (bytes) => {
      const kilobytes = Math.ceil(bytes / 1000);
      return kilobytes < 1000
        ? t('common.kilobytes', { value: number.format(kilobytes) })
        : t('common.megabytes', { value: number.format(kilobytes / 1000) });
    },
    date: (value) => date.format(value),
    dayAndMonth: (value) => dayAndMonth.format(value),
  };
}
