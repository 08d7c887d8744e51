import { isWeekend, parseISO } from 'date-fns';
import { compact, isSubset, partition, upperFirst } from 'es-toolkit';
import { formatBold, formatDateTime, formatEvents, joinParagraphs } from '../format';
import type { Intent, MatchGroups, Steps } from '../intent';
import { extractDate, getWeekStart, removeOffset, shiftLocalTime } from '../parsing/dates';
import { type Person, requirePerson } from '../parsing/people';
import { extractMatch, extractQuotation, trimConnectors } from '../parsing/text';
import { type EventItem, findFreeTime, searchEvents } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites } from '../writes';

const DEFAULT_DURATION_MINUTES = 30;
// Working hours, and with them `find_free_time`, exclude weekends.
const WEEKEND_START_TIME = '10:00';
const AFTERNOON_START_TIME = '13:00';
const MEETING_NOUN =
  /\b(?:meeting|check-?in|call|sync|catch-?up|review|lunch|stand-?up|one-to-one|event)\b/i;
const DURATION =
  /(?<!\bin )\b(?:for )?(half(?: an)?[- ]hour|(?:an|one|\d+(?:\.\d+)?)[- ]?(?:hours?|min(?:ute)?s?))\b/i;
const ATTENDEE_LIST = /\bwith (.+?)(?= (?:about|to|for|in|on|at)\b|$)/i;
const NOT_MET_CONDITION = /,? (if we have(?:n['’]t| not) met)(?: yet)? this week/i;

function parseDurationMinutes(phrase: string | undefined): number {
  if (!phrase || /half/i.test(phrase)) return DEFAULT_DURATION_MINUTES;
  const amount = parseFloat(phrase) || 1;
  return /hour/i.test(phrase) ? amount * 60 : amount;
}

function* resolveAttendees(request: DemoRequest, text: string): Steps<Person[]> {
  const names = ATTENDEE_LIST.exec(text)?.[1]?.split(/,|\band\b/) ?? [];
  const attendees: Person[] = [];
  for (const name of compact(names.map(trimConnectors))) {
    attendees.push(yield* requirePerson(request, name));
  }
  return attendees;
}

function* listSharedEvents(
  request: DemoRequest,
  attendees: Person[],
  filter: object,
): Steps<EventItem[]> {
  const { items } = yield* searchEvents({ ...filter, attendeeId: request.requester.id, limit: 50 });
  const attendeeIds = attendees.map(({ id }) => id);
  return items.filter((event) => isSubset(event.attendeeIds, attendeeIds));
}

function* chooseStart(
  { date, time, isAfternoon }: ReturnType<typeof extractDate>,
  query: { attendeeIds: string[]; durationMinutes: number },
): Steps<string | undefined> {
  if (date && time) return `${date}T${time}`;
  const afternoonStart = isAfternoon ? `${date}T${AFTERNOON_START_TIME}` : undefined;
  if (date && isWeekend(parseISO(date))) return afternoonStart ?? `${date}T${WEEKEND_START_TIME}`;
  const [firstRange] = (yield* findFreeTime({ ...query, from: afternoonStart ?? date, to: date }))
    .items;
  return firstRange && removeOffset(firstRange.start);
}

function composeTitle({ texts }: DemoRequest, text: string, attendees: Person[]): string {
  const topic = /\b(?:about|to discuss|called) (.+)/i.exec(text.replace(ATTENDEE_LIST, ''))?.[1];
  if (topic) return upperFirst(trimConnectors(topic));
  const noun = upperFirst(MEETING_NOUN.exec(text)?.[0] ?? texts.meeting);
  const names = attendees.map(({ displayName }) => displayName).join(' and ');
  return names ? `${noun} with ${names}` : noun;
}

function* bookMeeting(request: DemoRequest): Steps<string> {
  const { texts } = request;
  const quotation = extractQuotation(request.text.replace(/^meet (?:with )?/i, 'with '));
  const condition = extractMatch(quotation.rest, NOT_MET_CONDITION);
  const duration = extractMatch(condition.rest, DURATION);
  const when = extractDate(request, duration.rest);
  const attendees = yield* resolveAttendees(request, when.rest);

  if (condition.value) {
    const [pastMeeting] = yield* listSharedEvents(request, attendees, {
      from: getWeekStart(request.today),
      to: request.localNow,
    });
    if (pastMeeting) {
      return `You already met this week at ${formatBold(pastMeeting.title)}, so I booked nothing.`;
    }
  }

  const attendeeIds = attendees.map(({ id }) => id);
  const durationMinutes = when.durationMinutes ?? parseDurationMinutes(duration.value);
  const start = yield* chooseStart(when, { attendeeIds, durationMinutes });
  if (!start) return texts.noFreeTime;
  return yield* proposeWrites(request, [
    {
      toolName: 'create_event',
      input: {
        title: quotation.value ?? composeTitle(request, when.rest, attendees),
        start,
        end: shiftLocalTime(start, durationMinutes),
        attendeeIds,
        projectId: request.chatProject?.id,
      },
      verb: texts.booked,
      detail: `(${formatDateTime(texts, start)})`,
    },
  ]);
}

function* cancelMeetings(request: DemoRequest, { details = '' }: MatchGroups): Steps<string> {
  const { date, time, rest } = extractDate(request, details);
  const attendees = yield* resolveAttendees(request, rest);
  const search = rest
    .replace(ATTENDEE_LIST, '')
    .replace(/['’]s\b|"|\b(?:all|of|my|the|our|next|future|upcoming|meetings?|events?)\b/gi, '')
    .trim();
  const events = yield* listSharedEvents(request, attendees, {
    search,
    from: date ?? request.localNow,
    to: date,
  });
  const futureEvents = events
    .filter(({ start }) => removeOffset(start) >= request.localNow)
    .filter(({ start }) => !time || start.includes(`T${time}`));
  const matches = /\bnext\b/i.test(rest) ? futureEvents.slice(0, 1) : futureEvents;
  if (matches.length === 0) return 'I found no such upcoming meetings.';

  const [ownEvents, otherEvents] = partition(
    matches,
    ({ createdBy }) => createdBy === request.requester.id,
  );
  const notes = otherEvents.map(
    ({ title }) => `Only its organiser can cancel ${formatBold(title)}.`,
  );
  if (ownEvents.length === 0) return joinParagraphs(notes);
  const report = yield* proposeWrites(
    request,
    ownEvents.map(({ id, start }) => ({
      toolName: 'delete_event',
      input: { id },
      verb: 'Cancelled',
      detail: `(${formatDateTime(request.texts, start)})`,
    })),
  );
  return joinParagraphs([report, ...notes]);
}

function* listMeetings(request: DemoRequest): Steps<string> {
  const { date } = extractDate(request, request.text);
  const events = yield* searchEvents({
    attendeeId: request.requester.id,
    from: date ?? request.localNow,
    to: date,
  });
  return formatEvents(request.texts, events) || 'I found no meetings.';
}

export const meetingIntents: Intent[] = [
  {
    patterns: [/^(?:what|which|list|show)\b(?!.*\b(?:week|month)\b).*\b(?:meetings|calendar)\b/i],
    handleRequest: listMeetings,
  },
  {
    patterns: [
      /^cancel (?<details>.+)/i,
      /^(?:delete|remove) (?!.*\btask\b)(?<details>.*\b(?:meeting|event)s?\b.*)/i,
    ],
    handleRequest: cancelMeetings,
  },
  {
    patterns: [
      new RegExp(
        `^(?:book|schedule|arrange|set up|create|add|plan|new) .*${MEETING_NOUN.source}`,
        'i',
      ),
      /^(?:book|schedule|find) .*(?:\b(?:with|free|hour|minutes)\b|")/i,
      /^meet /i,
      /^agenda una reuni[oó]n/i,
    ],
    handleRequest: bookMeeting,
  },
];
