import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { CheckRow } from "@/ui/check-row";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { choiceName, standingName } from "../status-words";

interface WithdrawOthersProps {
  others: Application[];
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

/** Which of a student's other applications go when one offer is accepted. */
export function WithdrawOthers({ others, ticked, onChange }: WithdrawOthersProps): ReactElement {
  const { t } = useLingui();
  const hasAll = ticked.length === others.length;
  const tickAll = (
    <Button
      compact
      variant="plain"
      label={hasAll ? t`Untick all` : t`Tick all`}
      onPress={() => onChange(hasAll ? [] : others.map(({ id }) => id))}
    />
  );
  return (
    <Section title={t`Also withdraw`} action={others.length > 1 && tickAll}>
      <RowGroup>
        {others.map((other) => (
          <CheckRow
            key={other.id}
            title={other.institute.name}
            subtitle={`${choiceName(other) ?? standingName(other)} · ${other.course}`}
            checked={ticked.includes(other.id)}
            onChange={(checked) =>
              onChange(checked ? [...ticked, other.id] : ticked.filter((id) => id !== other.id))
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {t`Those left unticked stay open. It is normal to keep a spare.`}
      </Text>
    </Section>
  );
}
