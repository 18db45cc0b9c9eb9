import { ATHENS_TIME_ZONE } from '../domain/athensTime';

function createFormatters(locale) {
  const createNumberFormatter = (options) => {
    const numberFormat = new Intl.NumberFormat(locale, options);
    return (value) => numberFormat.format(value);
  };
  const createDateFormatter = (options) => {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...options, timeZone: ATHENS_TIME_ZONE });
    return (instant) => dateFormat.format(new Date(instant));
  };

  const formatNumber = createNumberFormatter({ maximumFractionDigits: 1 });
  const formatDay = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatLongDay = createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatTime = createDateFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  return {
    locale,
    formatNumber,
    formatChange: (value) =>
      value === 0 ? '0' : `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`,
    formatRating: createNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatGrade: createNumberFormatter({ minimumFractionDigits: 1, maximumFractionDigits: 2 }),
    // The mean of four grades has up to four decimals; rounding could hide a missed minimum.
    formatAverage: createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 4 }),
    formatEuros: createNumberFormatter({
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
    formatDay,
    formatTime,
    formatDayAndTime: (instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatLongDay,
    formatLongDayAndTime: (instant) => `${formatLongDay(instant)}, ${formatTime(instant)}`,
    formatDate: createDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
  };
}

export const FORMATTERS = { el: createFormatters('el-GR'), en: createFormatters('en-GB') };
