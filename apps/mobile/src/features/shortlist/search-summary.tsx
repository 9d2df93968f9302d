import { useLingui } from "@lingui/react/macro";
import {
  DESTINATION_CURRENCIES,
  DESTINATION_NAMES,
} from "@overseas/domain/destinations/destination";
import { formatMoney } from "@overseas/domain/money/format-money";
import type { Rates } from "@overseas/domain/money/rates";
import { withRupees } from "@overseas/domain/money/with-rupees";
import type { Search } from "@overseas/domain/shortlist/search";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import type { ReactElement } from "react";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { Flag } from "@/ui/flag";
import { IconButton } from "@/ui/icon-button";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";

interface SearchSummaryProps {
  search: Search;
  rates: Rates;
  onChange: () => void;
}

/** The form, folded away so that a phone has room for the results. */
export function SearchSummary({ search, rates, onChange }: SearchSummaryProps): ReactElement {
  const { t } = useLingui();
  const { destination, target_level, field } = search;
  const budget = withRupees(formatMoney(search.budget, DESTINATION_CURRENCIES[destination]), rates);
  return (
    <RowGroup>
      <Row
        leading={<Flag destination={destination} />}
        title={`${DESTINATION_NAMES[destination]} · ${field || t`Any field`}`}
        subtitle={`${shortLevelLabel(target_level)} · ${t`${budget} a year`}`}
        trailing={<IconButton icon={IconPencil} label={t`Change the search`} onPress={onChange} />}
      />
    </RowGroup>
  );
}
