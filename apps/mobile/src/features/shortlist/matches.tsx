import { useLingui } from "@lingui/react/macro";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import type { Shortlist } from "@overseas/domain/shortlist/endpoints";
import { searchAgain } from "@overseas/domain/shortlist/search-again";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { type ReactElement, useState } from "react";
import type { GuidesAndRates } from "@/features/destinations/use-guides";
import { AskCounsellorButton } from "@/features/eligibility/next-moves";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { MatchList } from "./match-list";
import { SearchCautions } from "./search-cautions";
import { SearchForm } from "./search-form";
import { SearchSummary } from "./search-summary";
import type { RunSearch } from "./use-shortlist";

export interface MatchesProps {
  shortlist: Shortlist;
  qualification: Qualification;
  results: Assessment[];
  content: GuidesAndRates;
  onSearch: RunSearch;
  /** The destination whose page led here, until the student has searched. */
  asked?: Destination;
  onSettled?: () => void;
}

/** The search form, or the latest search and what it found. */
export function Matches({
  shortlist: { search, items },
  qualification,
  results,
  content,
  onSearch,
  asked,
  onSettled,
}: MatchesProps): ReactElement {
  const { t } = useLingui();
  const isStudent = useProfile().role === "student";
  const [isChanging, setChanging] = useState(false);
  const again = search && searchAgain(search, qualification, content.rates, asked);

  if (!search || !again || isChanging || again.destination !== search.destination) {
    const close = (): void => {
      setChanging(false);
      onSettled?.();
    };
    const blank = {
      destination: asked,
      target_level: qualification.target_level,
      field: "",
      budget: "",
    };
    return (
      <SearchForm
        key={asked}
        content={content}
        initial={again ?? blank}
        onSearch={(body) => onSearch(body).then(close)}
        onCancel={search ? close : undefined}
      />
    );
  }

  const change = (): void => setChanging(true);
  return (
    <>
      <SearchSummary search={search} rates={content.rates} onChange={change} />
      <SearchCautions
        search={search}
        qualification={qualification}
        results={results}
        onUpdate={() => onSearch(again)}
      />
      {items.length > 0 ? (
        <MatchList
          key={search.searched_at}
          studentId={qualification.student_id}
          items={items}
          content={content}
          note={t`A match shows how well it fits, not the chance of admission.`}
        />
      ) : (
        <EmptyState icon={IconSearch} title={t`No matches; widen budget or destinations`}>
          <Button variant="secondary" label={t`Try another search`} onPress={change} />
          {isStudent && <AskCounsellorButton variant="plain" destination={search.destination} />}
        </EmptyState>
      )}
    </>
  );
}
