import type { PickedFile } from "@overseas/client/outbox-item";
import type { Application } from "@overseas/domain/applications/application";
import type { ComponentType } from "react";

/** A letter is a document, and documents build on applications, so the screen above hands these in. */
export interface OfferLetters {
  attach: (application: Application, file: PickedFile) => Promise<unknown>;
  /** Opens the letter, or lets staff add one. */
  Link: ComponentType<{ application: Application }>;
}
