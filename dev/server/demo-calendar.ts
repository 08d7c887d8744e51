export const DEMO_CALENDAR_PATH = '/demo/company-calendar.ics';

// The rules are endless and the times have no zone, so the feed suits any date and place.
const EVENTS = [
  ['SUMMARY:All hands', 'DTSTART:20240105T160000', 'DURATION:PT30M', 'RRULE:FREQ=WEEKLY;BYDAY=FR'],
  ['SUMMARY:Payday', 'DTSTART;VALUE=DATE:20240125', 'RRULE:FREQ=MONTHLY'],
  [
    'SUMMARY:Office closed',
    'DTSTART;VALUE=DATE:20241224',
    'DTEND;VALUE=DATE:20241227',
    'RRULE:FREQ=YEARLY',
  ],
];

export const DEMO_CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'PRODID:-//Deskfolk//Demo//EN',
  ...EVENTS.flatMap((properties, index) => [
    'BEGIN:VEVENT',
    `UID:${index}@acme.example`,
    'DTSTAMP:20240101T000000Z',
    ...properties,
    'END:VEVENT',
  ]),
  'END:VCALENDAR',
  '',
].join('\r\n');
