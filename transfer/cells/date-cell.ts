import type { DateOrder } from "../types";
import { foldCell } from "./cell-text";

interface DateReading {
  /** As an entry stores it: "2021", "2021-06" or "2021-06-20". */
  date: string;
  /** The order that this reading supposes, or null where the spelling leaves no doubt. */
  order: DateOrder | null;
}

/** English, German, French, Spanish, Italian and Portuguese, without accents. */
const MONTH_NAMES = [
  "january januar janvier enero gennaio janeiro",
  "february februar fevrier febrero febbraio fevereiro",
  "march marz mrz mars marzo marco",
  "april avril abril aprile",
  "may mai mayo maggio maio",
  "june juni juin junio giugno junho",
  "july juli juillet julio luglio julho",
  "august aout agosto",
  "september septembre septiembre settembre setembro",
  "october oktober octobre octubre ottobre outubro",
  "november novembre noviembre novembro",
  "december dezember decembre diciembre dicembre dezembro",
].map((names) => names.split(" "));

const YEAR_FIRST = /^(\d{4})(?:[-/.年 ] ?(\d\d?)(?:[-/.月 ] ?(\d\d?))?)?[.年月日]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const MONTH_AND_YEAR = /^(\d\d?)[-/. ](\d{4})$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;
const SERIAL = /^([2-6]\d{4})(?:[.,]\d+)?$/;
const TIME =
  /(?:t|,? (?:at )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]\.?m\.?)?(?: ?(?:z|utc|[a-z]{2,3}t))?(?: ?[+-]\d\d(?::?\d\d)?)?/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+|\([^()\d]*\)$/;

/** Two-digit years from here on are in the 1900s. */
const CENTURY_PIVOT = 70;
const SERIAL_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;

/** Trackers write an unknown date as 0000-00-00. */
export function isNoDate(cell: string): boolean {
  return !/[^0\-/.: ]/.test(cell);
}

/** Every way to read a cell as a date: none, one, or several for such as 03/04/2021. */
export function readDate(cell: string): DateReading[] {
  const text = YEAR_FIRST.test(cell)
    ? cell
    : foldCell(cell).replace(/\s+/g, " ").replace(TIME, "").replace(WEEKDAY, "").trim();

  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return reading(null, yearFirst[1], yearFirst[2], yearFirst[3]);

  const monthAndYear = MONTH_AND_YEAR.exec(text);
  if (monthAndYear) return reading(null, monthAndYear[2], monthAndYear[1]);

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, last] = yearLast;
    const mayStartWithYear = first.length === 2 && last.length === 2;
    return [
      ...reading("day-first", last, second, first),
      ...reading("month-first", last, first, second),
      ...(mayStartWithYear ? reading("year-first", first, second, last) : []),
    ];
  }

  const serial = SERIAL.exec(text);
  if (!serial) return readNamedMonth(text);
  const day = new Date(SERIAL_DAY_ZERO + Number(serial[1]) * DAY_MS);
  return [{ date: day.toISOString().slice(0, 10), order: null }];
}

export function disagree(readings: DateReading[]): boolean {
  return readings.some(({ date }) => date !== readings[0].date);
}

/** The one order that fits every date of a column, if there is exactly one. */
export function guessDateOrder(cells: string[]): DateOrder | null {
  let orders: DateOrder[] = ["day-first", "month-first", "year-first"];
  for (const readings of cells.filter(mayDependOnOrder).map(readDate)) {
    if (!readings[0]?.order) continue;
    orders = orders.filter((order) => readings.some((one) => one.order === order));
  }
  return orders.length === 1 ? orders[0] : null;
}

/** A quick test that spares reading the usual 2021-06-20. */
export function mayDependOnOrder(cell: string): boolean {
  return !YEAR_FIRST.test(cell);
}

function readNamedMonth(text: string): DateReading[] {
  const [name = "", ...otherWords] = (text.match(/\p{L}+/gu) ?? []).filter(
    (word) => !/^(st|nd|rd|th|of|de|er)$/.test(word),
  );
  const index = MONTH_NAMES.findIndex((names) => names.some((full) => full.startsWith(name)));
  if (name.length < 3 || index < 0 || otherWords.length > 0) return [];

  const month = String(index + 1);
  const [first = "", second, third] = text.match(/\d+/g) ?? [];
  if (third) return [];
  if (first.length === 4) return reading(null, first, month, second);
  if (second) return reading(null, second, month, first);
  // "May-21" is how a spreadsheet shows 2021-05, but "May 21" is a day without a year.
  return /[a-z] ?[-']\d\d$/.test(text) ? reading(null, first, month) : [];
}

/** Empty where the calendar has no such date. A month or day of 0 is an unknown one. */
function reading(order: DateOrder | null, year: string, month = "0", day = "0"): DateReading[] {
  const fullYear = year.length === 2 ? (Number(year) < CENTURY_PIVOT ? "20" : "19") + year : year;
  const daysInMonth = new Date(Date.UTC(Number(fullYear), Number(month), 0)).getUTCDate();
  if (fullYear.length !== 4 || Number(month) > 12 || Number(day) > daysInMonth) return [];
  if (Number(month) === 0) return [{ date: fullYear, order }];
  const yearAndMonth = `${fullYear}-${month.padStart(2, "0")}`;
  const date = Number(day) === 0 ? yearAndMonth : `${yearAndMonth}-${day.padStart(2, "0")}`;
  return [{ date, order }];
}
