import {getLanguage} from './languages';

const TIME = {hour: '2-digit', minute: '2-digit'};
const DAY = {day: 'numeric', month: 'short'};
const DATE = {...DAY, year: 'numeric'};
const FORMAT_OPTIONS = {
  time: TIME,
  day: DAY,
  date: DATE,
  dateTime: {...DATE, ...TIME},
};

// Creating an Intl formatter costs milliseconds, too much for each row of a list.
const formatters = new Map();

function applyFormat(formatName, timestamp, language) {
  // A formatter keeps the time zone in which it was created.
  const key = `${formatName} ${language} ${new Date().getTimezoneOffset()}`;
  if (!formatters.has(key)) {
    const {locale} = getLanguage(language);
    formatters.set(
      key,
      new Intl.DateTimeFormat(locale, FORMAT_OPTIONS[formatName]),
    );
  }
  return formatters.get(key).format(timestamp);
}

/** "09:12" */
function formatTime(timestamp, language) {
  return applyFormat('time', timestamp, language);
}

/** "11 Jan 2027" */
export function formatDate(timestamp, language) {
  return applyFormat('date', timestamp, language);
}

/** "11 Jan 2027, 09:12" */
export function formatDateTime(timestamp, language) {
  return applyFormat('dateTime', timestamp, language);
}

/** "Today, 09:12", "Yesterday", "6 Jan", or "14 Dec 2026" in another year than `now`. */
export function formatRecentDate(timestamp, {t, language, now}) {
  const date = new Date(timestamp);
  const today = new Date(now);
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );

  if (date.toDateString() === today.toDateString()) {
    return t('common.todayAt', {time: formatTime(timestamp, language)});
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return t('common.yesterday');
  }
  const isThisYear = date.getFullYear() === today.getFullYear();
  return applyFormat(isThisYear ? 'day' : 'date', timestamp, language);
}
