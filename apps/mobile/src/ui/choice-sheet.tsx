import { useLingui } from "@lingui/react/macro";
import { matchesSearch } from "@overseas/domain/search/search-words";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import { type ReactElement, type ReactNode, useState } from "react";
import { Icon } from "./icon";
import type { Option } from "./option";
import { Row } from "./row";
import { RowGroup } from "./row-group";
import { SearchBox } from "./search-box";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface Choice<Value extends string> extends Option<Value> {
  subtitle?: string;
  leading?: ReactNode;
}

interface ChoiceSheetProps<Value extends string> {
  title: string;
  options: readonly Choice<Value>[];
  value?: Value | null;
  /** The sheet closes after a choice. */
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** A list longer than this gets a search field. */
const SHORT_LIST = 8;

/** Chooses one of a list that is already loaded. Mount it only while it is open. */
export function ChoiceSheet<Value extends string>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useLingui();
  const [search, setSearch] = useState("");
  const long = options.length > SHORT_LIST;
  const shown = options.filter(({ label, subtitle = "" }) =>
    matchesSearch(`${label} ${subtitle}`, search),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={long}
      header={long && <SearchBox label={t`Search`} value={search} onChangeText={setSearch} />}
    >
      {shown.length === 0 && <Text color="muted">{t`Nothing matches. Try fewer letters.`}</Text>}
      <RowGroup>
        {shown.map((option) => (
          <Row
            key={option.value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            selected={option.value === value}
            trailing={option.value === value ? <Icon icon={IconCheck} color="blue" /> : null}
            onPress={() => {
              onChoose(option.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
