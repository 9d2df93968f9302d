import type { HttpBindings } from "@hono/node-server";
import type { Role } from "@overseas/domain/accounts/profile";
import type { Endpoint, ParsedRequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { Context } from "hono";
import type { UploadedFile } from "./files/receive-upload.ts";
import type { Platform } from "./platform.ts";

/** Who is calling, as the database had it when the request arrived. */
export interface Actor {
  id: string;
  role: Role;
  branch_id: string | null;
  session_id: string;
}

/** A caller whose sign-in may have ended since their last request. An `Actor` is one with nothing left to confirm. */
export interface Claimant extends Pick<Actor, "id" | "role"> {
  unconfirmed_session_id?: string;
}

export type Http = Context<{ Bindings: HttpBindings }>;

export type RouteRequest<E extends Endpoint> = ParsedRequestOf<E> & {
  actor: E["access"] extends "public" ? undefined : Actor;
  file: E["file"] extends "required" ? UploadedFile : UploadedFile | undefined;
  /** For cookies and headers. */
  http: Http;
};

export interface Route {
  endpoint: Endpoint;
  handle: (platform: Platform, request: never) => unknown;
  isOneTrip?: boolean;
}

type Answer<E extends Endpoint> = ResponseOf<E> | Response;

/** Pairs an endpoint with its handler, which is called only for the right role and with valid input. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (platform: Platform, request: RouteRequest<E>) => Answer<E> | Promise<Answer<E>>,
): Route {
  return { endpoint, handle };
}

/**
 * For the few routes that are called most, which make one trip to the database in all.
 * The handler must neither act nor answer before its own statement has confirmed the sign-in,
 * and must take a write turn itself if it waits for a lock.
 */
export function oneTripRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    platform: Platform,
    request: Omit<RouteRequest<E>, "actor"> & { actor: Claimant },
  ) => Promise<Answer<E>>,
): Route {
  return { endpoint, handle, isOneTrip: true };
}
