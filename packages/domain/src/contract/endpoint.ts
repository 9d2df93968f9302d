import { z } from "zod";

/**
 * One HTTP route, declared once. The server validates against it, the OpenAPI
 * document is drawn from it, and the client takes its types from it.
 */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  /** The role that may call. Whose rows they may reach is the service's business. */
  access: "public" | "signed_in" | "student" | "counsellor";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body may come as multipart, with one part named `file`. */
  file?: "required" | "optional";
  /** The JSON answer. Without one the route answers 204, or the bytes of a file. */
  response?: z.ZodType;
}

type Part = "params" | "query" | "body";
type PartsOf<E extends Endpoint> = Extract<keyof E, Part>;

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = { [K in PartsOf<E>]: z.input<E[K]> };
/** What a handler receives, after validation. */
export type ParsedRequestOf<E extends Endpoint> = { [K in PartsOf<E>]: z.output<E[K]> };
export type BodyOf<E extends Endpoint> = z.output<E["body"]>;
export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : void;

/** Declares a route while keeping the exact types of its schemas. */
export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

export interface List<Item> {
  items: Item[];
  next: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
