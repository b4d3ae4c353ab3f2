import type { scheduleProblems } from '@ecm/core/schedule';
import type { ProblemStrings, Strings } from '@i18n';
import { calendarStrings, vacationStrings } from './calendar';
import { shiftStrings } from './shifts';
import { timeStrings } from './time';

export const scheduleStrings = {
  calendar: calendarStrings,
  vacation: vacationStrings,
  shifts: shiftStrings,
  time: timeStrings,
} satisfies Strings;

export const scheduleProblemStrings: ProblemStrings<typeof scheduleProblems> = {
  request_decided: [
    'Über diesen Antrag wurde entschieden. Nur ein Administrator kann ihn ändern.',
    'Cette demande a été traitée. Seul un administrateur peut la modifier.',
    'Esta solicitud ya se ha resuelto. Solo un administrador puede cambiarla.',
  ],
  shift_on_vacation: [
    'Diese Person hat während der Schicht genehmigten Urlaub.',
    'Cette personne a un congé approuvé pendant ce service.',
    'Esta persona tiene vacaciones aprobadas durante el turno.',
  ],
  shift_overlap: [
    'Diese Person hat zu dieser Zeit eine andere Schicht.',
    'Cette personne a un autre service à ce moment.',
    'Esta persona tiene otro turno a esa hora.',
  ],
  shift_rest: [
    'Diese Person hätte weniger als {{hours}} Stunden Ruhezeit zwischen den Schichten.',
    'Cette personne aurait moins de {{hours}} heures de repos entre deux services.',
    'Esta persona tendría menos de {{hours}} horas de descanso entre turnos.',
  ],
  template_limit: [
    'Es sind höchstens {{limit}} Schichtvorlagen möglich.',
    'Le maximum est de {{limit}} modèles de service.',
    'El máximo es de {{limit}} plantillas de turno.',
  ],
  already_clocked_in: [
    'Sie sind bereits eingestempelt.',
    'Vous avez déjà pointé votre arrivée.',
    'Ya ha fichado la entrada.',
  ],
  not_clocked_in: [
    'Sie sind nicht eingestempelt.',
    'Vous n’avez pas pointé votre arrivée.',
    'No ha fichado la entrada.',
  ],
  time_overlap: [
    'Das überschneidet sich mit einem anderen Zeiteintrag derselben Person.',
    'Cela chevauche un autre pointage de la même personne.',
    'Se solapa con otro fichaje de la misma persona.',
  ],
  day_expected: [
    'Geben Sie ein gültiges Datum ein.',
    'Saisissez une date valide.',
    'Introduzca una fecha válida.',
  ],
  instant_expected: [
    'Geben Sie Datum und Uhrzeit ein.',
    'Saisissez une date et une heure.',
    'Introduzca una fecha y una hora.',
  ],
  time_expected: [
    'Geben Sie eine Uhrzeit wie 08:30 ein.',
    'Saisissez une heure comme 08:30.',
    'Introduzca una hora como 08:30.',
  ],
  month_expected: [
    'Geben Sie einen Monat wie 2026-03 ein.',
    'Saisissez un mois comme 2026-03.',
    'Introduzca un mes como 2026-03.',
  ],
  monday_expected: [
    'Eine Woche beginnt am Montag.',
    'Une semaine commence le lundi.',
    'La semana empieza el lunes.',
  ],
  year_out_of_range: [
    'Wählen Sie ein Jahr von {{first}} bis {{last}}.',
    'Choisissez une année de {{first}} à {{last}}.',
    'Elija un año entre {{first}} y {{last}}.',
  ],
  end_before_start: [
    'Das Ende darf nicht vor dem Beginn liegen.',
    'La fin ne peut pas précéder le début.',
    'El fin no puede ser anterior al inicio.',
  ],
  end_not_after_start: [
    'Das Ende muss nach dem Beginn liegen.',
    'La fin doit être après le début.',
    'El fin debe ser posterior al inicio.',
  ],
  span_too_long: [
    'Es sind höchstens {{days}} Tage möglich.',
    'La durée maximale est de {{days}} jours.',
    'La duración máxima es de {{days}} días.',
  ],
  status_not_allowed: [
    'Diese Art von Eintrag kann diesen Status nicht haben.',
    'Ce type d’événement ne peut pas avoir ce statut.',
    'Este tipo de evento no puede tener ese estado.',
  ],
  assignee_not_active: [
    'Nur aktive Benutzer können eingeteilt werden.',
    'Seuls les utilisateurs actifs peuvent être affectés.',
    'Solo se puede asignar a usuarios activos.',
  ],
  own_vacation_only: [
    'Urlaub beantragt jede Person selbst.',
    'Chacun demande ses propres congés.',
    'Cada persona solicita sus propias vacaciones.',
  ],
  unknown_person: [
    'Diesen Benutzer gibt es nicht.',
    'Cet utilisateur n’existe pas.',
    'Este usuario no existe.',
  ],
  time_in_future: [
    'Arbeitszeit kann nicht in der Zukunft liegen.',
    'Le temps de travail ne peut pas être dans le futur.',
    'El tiempo de trabajo no puede estar en el futuro.',
  ],
};
