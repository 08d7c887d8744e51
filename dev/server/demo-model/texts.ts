import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

// Only the suggestion chips are understood in Spanish, so only their answers are translated.

export const ENGLISH_TEXTS = {
  dateLocale: enGB,
  demoNotice: 'Demo model: fixed rules, not AI.',
  help: [
    'I am a demo model and did not understand that. I know the suggestions, and requests like these:',
    '',
    '- Create a task to order samples for Jonas by Friday',
    '- Mark "Mail the brochures" as done',
    '- Book a meeting with Priya tomorrow at 10',
    '- Record a decision: we ship in March',
    '- Tell Lena that the proofs are back',
    '- Turn this chat into a plan',
    '- Write a status report',
    '- What does the travel policy say about the hotel?',
    '- Create a document called Launch checklist',
  ].join('\n'),
  overdue: 'Overdue',
  inProgress: 'In progress',
  dueToday: 'Due today',
  upNext: 'Up next',
  tasksDue: 'Tasks due',
  meetings: 'Meetings',
  statusReport: 'Status report',
  recentDecisions: 'Recent decisions',
  planFor: 'Plan for',
  meeting: 'Meeting',
  booked: 'Booked',
  notDone: 'Not done',
  withEdits: 'with your edits',
  nothingOverdue: 'Nothing is overdue.',
  nothingPlanned: 'No tasks are due and no meetings are booked.',
  noDecisions: 'I found no decisions.',
  noMessages: 'I found no messages from your colleagues in the last week.',
  noFreeTime: 'I found no free time then. Name a time or another day.',
  decisionStatuses: {
    proposed: 'proposed',
    accepted: 'accepted',
    superseded: 'superseded',
    rejected: 'rejected',
  },
  formatRemainder: (count: number) => `and ${count} more`,
  formatProgress: (doneCount: number, totalCount: number, overdueCount: number) =>
    `Tasks done: ${doneCount} of ${totalCount}. Overdue: ${overdueCount}.`,
};

export type Texts = typeof ENGLISH_TEXTS;

export const SPANISH_TEXTS: Texts = {
  dateLocale: es,
  demoNotice: 'Modelo de demostración: reglas fijas, no es IA.',
  help: 'Soy un modelo de demostración y no lo he entendido. En español solo conozco las sugerencias, como «Planifica mi día» o «¿Qué está atrasado?».',
  overdue: 'Atrasadas',
  inProgress: 'En curso',
  dueToday: 'Para hoy',
  upNext: 'A continuación',
  tasksDue: 'Tareas que vencen',
  meetings: 'Reuniones',
  statusReport: 'Informe de estado',
  recentDecisions: 'Decisiones recientes',
  planFor: 'Plan para',
  meeting: 'Reunión',
  booked: 'He agendado',
  notDone: 'Sin hacer',
  withEdits: 'con tus cambios',
  nothingOverdue: 'No hay nada atrasado.',
  nothingPlanned: 'No vence ninguna tarea y no hay reuniones.',
  noDecisions: 'No he encontrado decisiones.',
  noMessages: 'No he encontrado mensajes de tus colegas en la última semana.',
  noFreeTime: 'No he encontrado ningún hueco libre ese día.',
  decisionStatuses: {
    proposed: 'propuesta',
    accepted: 'aceptada',
    superseded: 'sustituida',
    rejected: 'rechazada',
  },
  formatRemainder: (count) => `y ${count} más`,
  formatProgress: (doneCount, totalCount, overdueCount) =>
    `Tareas hechas: ${doneCount} de ${totalCount}. Atrasadas: ${overdueCount}.`,
};
