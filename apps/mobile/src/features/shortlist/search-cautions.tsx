import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import { whyUnreachable } from "@overseas/domain/eligibility/education-level";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import { isOutdated, type PastSearch } from "@overseas/domain/shortlist/search-again";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { useProfile } from "@/session/use-profile";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";

interface SearchCautionsProps {
  search: PastSearch;
  qualification: Qualification;
  results: Assessment[];
  onUpdate: () => Promise<unknown>;
}

/** What a match score cannot show: that it is out of date, or that the student could not take the place. */
export function SearchCautions({
  search,
  qualification,
  results,
  onUpdate,
}: SearchCautionsProps): ReactElement | null {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";

  if (isOutdated(search, qualification)) {
    return (
      <>
        <Banner
          icon={IconAlertCircle}
          text={
            isStaff
              ? t`Their qualifications have changed since this search`
              : t`Your qualifications have changed since this search`
          }
        />
        <Button
          label={isStaff ? t`Search again` : t`Update my matches`}
          onPress={() => onUpdate().catch((error: unknown) => toast.error(errorMessage(error)))}
        />
      </>
    );
  }

  const name = DESTINATION_NAMES[search.destination];
  const isRuledOut =
    search.target_level === qualification.target_level &&
    results.some(
      (each) => each.destination === search.destination && each.outcome === "not_eligible",
    );
  const ruledOut = isStaff
    ? t`Their eligibility check for ${name} says not eligible`
    : t`Your eligibility check for ${name} says not eligible, so ask your counsellor first`;
  const text =
    whyUnreachable(qualification.education_level, search.target_level) ?? (isRuledOut && ruledOut);
  return text ? <Banner icon={IconAlertCircle} text={text} /> : null;
}
