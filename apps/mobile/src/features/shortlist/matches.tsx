import { useLingui } from "@lingui/react/macro";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import type { Shortlist } from "@overseas/domain/shortlist/endpoints";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { type ReactElement, useState } from "react";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { MatchList } from "./match-list";
import { SearchCautions } from "./search-cautions";
import { SearchForm } from "./search-form";
import { SearchSummary } from "./search-summary";

interface MatchesProps {
  shortlist: Shortlist;
  qualification: Qualification;
  results: Eligibility["items"];
  /** The destination whose page led here, until the student has searched. */
  asked: Destination | undefined;
  onSettled: () => void;
}

/** The search form, or the latest search and what it found. */
export function Matches({
  shortlist: { search, items },
  qualification,
  results,
  asked,
  onSettled,
}: MatchesProps): ReactElement {
  const { t } = useLingui();
  const [isChanging, setChanging] = useState(false);
  const isElsewhere = asked !== undefined && asked !== search?.destination;

  if (!search || isChanging || isElsewhere) {
    const close = (): void => {
      setChanging(false);
      onSettled();
    };
    return (
      <SearchForm
        key={asked}
        initial={{
          destination: asked ?? search?.destination,
          target_level: search?.target_level ?? qualification.target_level,
          field: search?.field ?? "",
          // A budget for another destination would be in another currency.
          budget: search && !isElsewhere ? search.budget.toLocaleString("en-GB") : "",
        }}
        onSearched={close}
        onCancel={search ? close : undefined}
      />
    );
  }

  const change = (): void => setChanging(true);
  return (
    <>
      <SearchSummary search={search} onChange={change} />
      <SearchCautions search={search} qualification={qualification} results={results} />
      {items.length > 0 ? (
        <MatchList
          items={items}
          note={t`A match shows how well it fits you, not your chance of admission.`}
        />
      ) : (
        <EmptyState icon={IconSearch} title={t`No matches; widen budget or destinations`}>
          <Button variant="secondary" label={t`Try another search`} onPress={change} />
          <Button
            variant="plain"
            label={t`Ask my counsellor`}
            href={{ pathname: "/messages", params: { destination: search.destination } }}
          />
        </EmptyState>
      )}
    </>
  );
}
