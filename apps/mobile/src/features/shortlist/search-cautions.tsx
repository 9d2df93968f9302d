import { useLingui } from "@lingui/react/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import { whyUnreachable } from "@overseas/domain/eligibility/education-level";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import { searchShortlist, type Shortlist } from "@overseas/domain/shortlist/endpoints";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { useShortlistChange } from "./use-shortlist";

interface SearchCautionsProps {
  search: NonNullable<Shortlist["search"]>;
  qualification: Qualification;
  results: Eligibility["items"];
}

/** What a match score cannot show: that it is out of date, or that the student could not take the place. */
export function SearchCautions({
  search,
  qualification,
  results,
}: SearchCautionsProps): ReactElement | null {
  const { t } = useLingui();
  const { mutateAsync } = useShortlistChange(searchShortlist);

  if (qualification.updated_at > search.searched_at) {
    return (
      <>
        <Banner
          icon={IconAlertCircle}
          text={t`Your qualifications have changed since this search`}
        />
        <Button
          label={t`Update my matches`}
          onPress={() =>
            mutateAsync({ body: search }).catch((error: unknown) =>
              toast.error(errorMessage(error)),
            )
          }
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
  const text =
    whyUnreachable(qualification.education_level, search.target_level) ??
    (isRuledOut &&
      t`Your eligibility check for ${name} says not eligible, so ask your counsellor first`);
  return text ? <Banner icon={IconAlertCircle} text={text} /> : null;
}
