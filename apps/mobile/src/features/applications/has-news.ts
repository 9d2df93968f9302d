import type { Application } from "@overseas/domain/applications/application";
import { isNewToStudent } from "@overseas/domain/applications/history";

export function hasNews(application: Application): boolean {
  return application.events.some((event) => isNewToStudent(application, event));
}
