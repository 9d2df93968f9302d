import { useLingui } from "@lingui/react/macro";
import { hasEverMoved, standingMoves } from "@overseas/domain/applications/history";
import { isFinal } from "@overseas/domain/applications/status";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Sheet } from "@/ui/sheet";
import { courseLine } from "../status-words";
import { useDiscardDraft } from "../use-discard-draft";
import type { ActionSheetProps } from "./action-sheet-props";
import type { SheetKind } from "./sheet-kind";

interface MoreActionsSheetProps extends ActionSheetProps {
  /** Opens a sheet in this one's place. */
  onOpen: (sheet: SheetKind) => void;
}

/** What a counsellor does to an application only now and then. */
export function MoreActionsSheet({
  application,
  onOpen,
  onClose,
}: MoreActionsSheetProps): ReactElement {
  const { t } = useLingui();
  const discard = useDiscardDraft(application);
  return (
    <Sheet title={application.institute.name} subtitle={courseLine(application)} onClose={onClose}>
      <RowGroup>
        {isFinal(application.status) ? (
          <Row icon={IconRepeat} title={t`Apply again`} onPress={() => onOpen({ kind: "again" })} />
        ) : (
          <Row
            icon={IconPencil}
            title={t`Change course or intake`}
            onPress={() => onOpen({ kind: "details" })}
          />
        )}
        {standingMoves(application.events).length > 0 && (
          <Row
            icon={IconArrowBackUp}
            tone="amber"
            title={t`Take back last move`}
            onPress={() => onOpen({ kind: "take_back" })}
          />
        )}
        {!hasEverMoved(application) && (
          <Row
            icon={IconTrash}
            tone="red"
            title={t`Discard`}
            onPress={() => discard().then(onClose)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
