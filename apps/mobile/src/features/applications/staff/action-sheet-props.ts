import type { Application } from "@overseas/domain/applications/application";
import type { Step } from "@overseas/domain/applications/step";

export interface ActionSheetProps {
  /** Kept current while the sheet is open. */
  application: Application;
  onClose: () => void;
}

export interface StepSheetProps extends ActionSheetProps {
  step: Step;
}
