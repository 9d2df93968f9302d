import type { RequestListener } from "node:http";
import type { Logger } from "pino";

/**
 * Logs a line as each request ends. Any part of its path that is not a word of
 * `paths` becomes `:id`, and the query is dropped, so the line names nobody.
 */
export function requestLog(log: Logger, paths: string[]): RequestListener {
  if (!log.isLevelEnabled("info")) return () => {};
  const words = new Set(paths.flatMap((path) => path.split("/")));

  return ({ method, url = "" }, response) => {
    const started = performance.now();
    response.once("close", () => {
      const [path = ""] = url.split("?", 1);
      const route = path
        .split("/", 8)
        .map((part) => (words.has(part) ? part : ":id"))
        .join("/");
      const status = response.writableFinished ? response.statusCode : "abandoned";
      log.info({ method, route, status, ms: Math.round(performance.now() - started) }, "request");
    });
  };
}
