import { OpenAPIHono } from "@hono/zod-openapi";
import type { RouteConfig } from "@hono/zod-openapi";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import { errorBodySchema } from "@overseas/domain/contract/error-body";
import { z } from "zod";

const FILE_PART = z.string().meta({ format: "binary" });

function describeBody({ body, file }: Endpoint): NonNullable<RouteConfig["request"]>["body"] {
  if (!body) return undefined;
  const withFile = body.and(z.object({ file: FILE_PART }));
  return {
    content: {
      ...(file !== "required" && { "application/json": { schema: body } }),
      ...(file && { "multipart/form-data": { schema: withFile } }),
    },
  };
}

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, params, query, response } = endpoint;
  const success: RouteConfig["responses"] = response
    ? { 200: { description: "Done", content: { "application/json": { schema: response } } } }
    : { [method === "get" ? 200 : 204]: { description: method === "get" ? "The file" : "Done" } };
  return {
    method,
    path: path.replaceAll(/:(\w+)/g, "{$1}"),
    summary,
    description: `Access: ${access.replace("_", " ")}`,
    security: access === "public" ? [] : [{ bearer: [] }],
    request: { params, query, body: describeBody(endpoint) },
    responses: {
      ...success,
      "4XX": {
        description: "Refused",
        content: { "application/json": { schema: errorBodySchema } },
      },
    },
  };
}

export function openApiDocument(endpoints: readonly Endpoint[]): object {
  const docs = new OpenAPIHono();
  docs.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  for (const endpoint of endpoints) docs.openAPIRegistry.registerPath(describe(endpoint));
  return docs.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Overseas API", version: "1" },
    servers: [{ url: "/api" }],
  });
}
