import type { Page } from '@playwright/test';

import { getDateFromToday } from '@test/builders';
import { buildWorkbook } from '@test/workbook';

import { t } from './appTexts';
import { pickFiles } from './photos';

const STAFF_COUNT = 180;

const SURNAMES = [
  'Иванова',
  'Смирнова',
  'Кузнецова',
  'Попова',
  'Соколова',
  'Лебедева',
  'Королёва',
  'Александрова',
  'Морозова',
  'Волкова',
];
const GIVEN_NAMES = ['Анна', 'Мария', 'Елена', 'Ольга', 'Екатерина', 'Наталья'];
const PATRONYMICS = ['Сергеевна', 'Владимировна', 'Петровна'];
const SPECIALTIES = ['Кардиология', 'Неврология', 'Педиатрия', 'Хирургия', 'Фармация'];
const DEPARTMENTS = ['Поликлиника № 1', 'Приёмное отделение', 'Дневной стационар', 'Стационар'];

// The staff are divided evenly among these, in turn.
const PROFILES = [
  { status: 'Expired', elapsedDays: 1900, points: 144 },
  { status: 'At risk', elapsedDays: 1700, points: 216 },
  { status: 'Behind', elapsedDays: 800, points: 72 },
  { status: 'No records', elapsedDays: 800, points: 0 },
  { status: 'On track', elapsedDays: 400, points: 72 },
  { status: 'Complete', elapsedDays: 1500, points: 288 },
];

export const CLINIC_STAFF = Array.from({ length: STAFF_COUNT }, (_, index) => {
  const { status, elapsedDays, points } = PROFILES[index % PROFILES.length]!;

  return {
    status,
    points,
    name: `${SURNAMES[index % 10]} ${GIVEN_NAMES[Math.floor(index / 10) % 6]} ${PATRONYMICS[Math.floor(index / 60)]}`,
    employeeNumber: String(index + 1).padStart(4, '0'),
    specialty: SPECIALTIES[index % SPECIALTIES.length]!,
    department: DEPARTMENTS[index % DEPARTMENTS.length]!,
    cycleStart: getDateFromToday(-elapsedDays - (index % 31)),
  };
});

function formatDottedDate(date: string): string {
  return date.split('-').reverse().join('.');
}

export function buildStaffWorkbook(): Buffer {
  return buildWorkbook([
    ['Список медицинских работников городской больницы'],
    [],
    ['№ п/п', 'ФИО', 'Таб. №', 'Специальность', 'Подразделение', 'Дата аккредитации', 'Телефон'],
    ...CLINIC_STAFF.map((member, index) => [
      index + 1,
      member.name,
      member.employeeNumber,
      member.specialty,
      member.department,
      formatDottedDate(member.cycleStart),
      `доб. ${100 + index}`,
    ]),
  ]);
}

export function buildCreditsWorkbook(): Buffer {
  const date = formatDottedDate(getDateFromToday(-300));

  return buildWorkbook([
    ['Сведения об обучении'],
    ['ФИО', 'Наименование', 'Вид', 'ЗЕТ', 'Дата'],
    ...CLINIC_STAFF.filter(({ points }) => points > 0).map(({ name, points }) => [
      name,
      'Повышение квалификации',
      'Курс',
      points,
      date,
    ]),
  ]);
}

export function chooseImportFile(
  page: Page,
  buffer: Buffer,
  buttonName: string = t('staffImport:chooseFile'),
): Promise<void> {
  return pickFiles(page, buttonName, [
    { name: 'Персонал.xlsx', mimeType: 'application/octet-stream', buffer },
  ]);
}
