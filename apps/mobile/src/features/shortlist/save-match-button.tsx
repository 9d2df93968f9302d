import { useLingui } from "@lingui/react/macro";
import type { ShortlistItem } from "@overseas/domain/shortlist/endpoints";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import IconBookmarkFilled from "@tabler/icons-react-native/IconBookmarkFilled";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { errorMessage } from "@/ui/error-message";
import { IconButton } from "@/ui/icon-button";
import { useSaveMatch } from "./use-shortlist";

export function SaveMatchButton({ item }: { item: ShortlistItem }): ReactElement {
  const { t } = useLingui();
  const saving = useSaveMatch();
  const { name } = item.institute;
  const saved = saving.isPending ? saving.variables.body.saved : item.saved;
  return (
    <IconButton
      variant={saved ? "primary" : "plain"}
      icon={saved ? IconBookmarkFilled : IconBookmark}
      label={saved ? t`Remove ${name} from saved` : t`Save ${name}`}
      onPress={() =>
        saving
          .mutateAsync({ params: { id: item.id }, body: { saved: !saved } })
          .catch((error: unknown) => toast.error(errorMessage(error)))
      }
    />
  );
}
