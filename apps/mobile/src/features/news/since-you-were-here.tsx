import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useMarkSeen, useNotices } from "@/features/notices/use-notices";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { useSteady } from "@/ui/use-steady";
import { NEWS_ROWS } from "./news-rows";

export function SinceYouWereHere(): ReactElement | null {
  const { t } = useLingui();
  const notices = useSteady(useNotices());
  const markSeen = useMarkSeen();
  if (notices.length === 0) return null;

  function clear(): void {
    markSeen.mutate(
      { body: { ids: notices.map(({ id }) => id) } },
      { onError: (error) => toast.error(errorMessage(error)) },
    );
  }

  return (
    <Section
      title={t`Since you were here`}
      action={
        <Button
          compact
          variant="plain"
          label={t`Clear`}
          busy={markSeen.isPending}
          onPress={clear}
        />
      }
    >
      <RowGroup>
        {notices.map((notice) => {
          const NewsRow = NEWS_ROWS[notice.kind];
          return <NewsRow key={notice.kind + notice.subject_id} notice={notice} />;
        })}
      </RowGroup>
    </Section>
  );
}
