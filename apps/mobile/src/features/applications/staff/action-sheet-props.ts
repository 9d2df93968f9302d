import type { Application } from "@overseas/domain/applications/application";

export interface ActionSheetProps {
  /** Kept current while the sheet is open. */
  application: Application;
  onClose: () => void;
}
