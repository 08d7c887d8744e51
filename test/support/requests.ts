import { countBy } from 'es-toolkit';
import { waitUntil } from './wait';

const RACER_COUNT = 20;

/** Resolves to `ok`, or to the code of the error. */
export const getOutcome = (promise) =>
  promise.then(
    () => 'ok',
    (error) => error.code ?? String(error),
  );

export function runConcurrently(operation, count = RACER_COUNT) {
  return Promise.all(Array.from({ length: count }, (_value, index) => operation(index)));
}

/** Runs `operation` concurrently and counts each outcome. */
export async function countOutcomes(operation, count = RACER_COUNT) {
  return countBy(await runConcurrently((index) => getOutcome(operation(index)), count), String);
}

/** Calls a route whose only path parameter is the id of `record`. */
export function callOnRecord(user, routeName, record, body) {
  return user.callRoute(routeName, { params: { id: record.id }, body });
}

export async function listItems(user, routeName, query = {}) {
  return (await user.callRoute(routeName, { query })).items;
}

export async function listValues(user, routeName, fieldName, query) {
  return (await listItems(user, routeName, query)).map((item) => item[fieldName]);
}

export function updateMember(admin, member, body) {
  return admin.callRoute('updateMember', { params: { userId: member.id }, body });
}

export function requestAccess(user, portal, note) {
  return user.callRoute('createAccessRequest', { params: { id: portal.code }, body: { note } });
}

export function waitForEvent(connection, name, isMatch = () => true) {
  return waitUntil(() => connection.listPayloads(name).find(isMatch));
}

export function waitForInvalidation(connection, area) {
  return waitForEvent(connection, 'records:changed', ({ areas }) => areas.includes(area));
}

/** Resolves to the reason of the next disconnection. */
export function waitForDisconnect(connection) {
  return new Promise((resolve) => connection.socket.once('disconnect', resolve));
}

/** Runs the periodic tasks, drains the job queue, and returns every mail sent to `user`. */
export async function flushMails(server, user) {
  await server.executePeriodicTasks();
  await waitUntil(
    async () => (await server.queryRows('select from graphile_worker.jobs')).length === 0,
  );
  return server.mails.filter((mail) => mail.to === user.email);
}

export function createTask(user, project, fields) {
  return user.callRoute('createTask', {
    body: { projectId: project.id, title: 'Print', ...fields },
  });
}
