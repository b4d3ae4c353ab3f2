import type { Language } from '@ecm/core/common';
import { FLAG_AFTER_HOURS, type ReportDay, type TimeReport } from '@ecm/core/schedule';
import { toCsv } from '../../http/csv';

interface Wording {
  columns: string[];
  total: string;
  flagged: string;
  open: string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    columns: ['Name', 'Date', 'Hours', 'Minutes', 'Time zone', 'Remark'],
    total: 'Total',
    flagged: `Entry over ${FLAG_AFTER_HOURS} h`,
    open: 'Open entry not counted',
  },
  de: {
    columns: ['Name', 'Datum', 'Stunden', 'Minuten', 'Zeitzone', 'Hinweis'],
    total: 'Summe',
    flagged: `Eintrag über ${FLAG_AFTER_HOURS} Std.`,
    open: 'Offener Eintrag nicht gezählt',
  },
  fr: {
    columns: ['Nom', 'Date', 'Heures', 'Minutes', 'Fuseau horaire', 'Remarque'],
    total: 'Total',
    flagged: `Pointage de plus de ${FLAG_AFTER_HOURS} h`,
    open: 'Pointage en cours non compté',
  },
  es: {
    columns: ['Nombre', 'Fecha', 'Horas', 'Minutos', 'Zona horaria', 'Observación'],
    total: 'Total',
    flagged: `Fichaje de más de ${FLAG_AFTER_HOURS} h`,
    open: 'Fichaje abierto no contado',
  },
};

export function reportCsv(report: TimeReport, language: Language): string {
  const wording = WORDING[language];
  const decimalMark = language === 'en' ? '.' : ',';
  const row = (label: string, minutes: number, remark = '') => [
    report.userName,
    label,
    (minutes / 60).toFixed(2).replace('.', decimalMark),
    minutes,
    report.timeZone,
    remark,
  ];
  const remarkOn = ({ flagged, entries }: ReportDay): string =>
    [flagged && wording.flagged, entries.some(entry => !entry.clockOut) && wording.open]
      .filter(Boolean)
      .join(' / ');

  return toCsv(
    [
      wording.columns,
      ...report.days.map(day => row(day.date, day.minutes, remarkOn(day))),
      row(wording.total, report.totalMinutes),
    ],
    language,
  );
}
