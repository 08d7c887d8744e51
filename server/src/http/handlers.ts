import type { ParsedRequestOf, RouteDefinition } from '@deskfolk/contract';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { z } from 'zod';
import type { AppContext } from '../lib/context';
import type { AccountActor, SessionActor, StagedCaller } from '../modules/access/actor';
import type { IncomingFile } from '../modules/files/storage';

export interface HttpEnvironment {
  Bindings: HttpBindings;
}

export type HttpContext = Context<HttpEnvironment>;

type CallerFor<Access> = Access extends 'public'
  ? AppContext
  : Access extends 'account'
    ? AccountActor
    : SessionActor;

type FileOf<Route> = Route extends { bodyFormat: 'multipart' } ? { file: IncomingFile } : unknown;

type Handler<Route> = Route extends RouteDefinition
  ? (
      caller: Route extends { hasSlowIo: true }
        ? StagedCaller<SessionActor>
        : CallerFor<Route['access']>,
      request: ParsedRequestOf<Route> & FileOf<Route>,
      http: HttpContext,
    ) => Promise<Route extends { responseFormat: 'binary' } ? Response : z.input<Route['response']>>
  : never;

/** One handler per route. It receives a validated request and a caller with the route's access. */
export type Handlers<Group> = { [Name in keyof Group]: Handler<Group[Name]> };
