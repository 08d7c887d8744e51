import type { ParsedRequestOf, RouteDefinition } from '@deskfolk/contract';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { z } from 'zod';
import type { AppContext } from '../lib/context';
import type { AccountActor, Actor } from '../modules/access/actor';

export interface HttpEnvironment {
  Bindings: HttpBindings;
}

export type HttpContext = Context<HttpEnvironment>;

type CallerFor<Access> = Access extends 'public'
  ? AppContext
  : Access extends 'account'
    ? AccountActor
    : Actor;

type Handler<Route> = Route extends RouteDefinition
  ? (
      caller: CallerFor<Route['access']>,
      request: ParsedRequestOf<Route>,
      http: HttpContext,
    ) => Promise<z.input<Route['response']>>
  : never;

/** One handler per route. It receives a validated request and a caller with the route's access. */
export type Handlers<Group> = { [Name in keyof Group]: Handler<Group[Name]> };
