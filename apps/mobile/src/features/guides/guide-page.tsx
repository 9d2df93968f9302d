import { useLingui } from "@lingui/react/macro";
import IconArrowsLeftRight from "@tabler/icons-react-native/IconArrowsLeftRight";
import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import IconListSearch from "@tabler/icons-react-native/IconListSearch";
import { type ReactElement, useState } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { formatPeriod } from "@/features/destinations/wording";
import { CheckEligibilityRow } from "@/features/eligibility/eligibility-prompt";
import { Button } from "@/ui/button";
import { ChipGroup } from "@/ui/chip-group";
import { Columns } from "@/ui/columns";
import { Icon } from "@/ui/icon";
import { openLink } from "@/ui/open-link";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsWide } from "@/ui/use-is-wide";
import { AnswerCard } from "./answer-card";
import { GuideSection, type GuideView, type SectionName, sectionsOf } from "./guide-section";
import { costSmallPrint } from "./prospect-wording";

/** The reader's answer, and one section at a time. A wide window keeps the answer beside every section. */
export function GuidePage(view: GuideView): ReactElement {
  const { t } = useLingui();
  const wide = useIsWide();
  const [shown, setShown] = useState<SectionName>("overview");
  const chips = (
    <ChipGroup
      wrap
      label={t`Sections`}
      options={sectionsOf(view.prospect.guide)}
      value={shown}
      onChange={setShown}
    />
  );
  const answer = (
    <>
      <AnswerCard {...view} onOpen={setShown} />
      <Onward {...view} />
    </>
  );
  const section = <GuideSection {...view} name={shown} />;
  const sources = <Sources {...view} />;
  if (wide) {
    return (
      <Columns
        left={
          <>
            {answer}
            {sources}
          </>
        }
        right={
          <>
            {chips}
            {section}
          </>
        }
      />
    );
  }
  return (
    <>
      {chips}
      {shown === "overview" && answer}
      {section}
      {sources}
    </>
  );
}

function Onward({ prospect, reader }: GuideView): ReactElement {
  const { t } = useLingui();
  const links = useGuideLinks(reader.studentId);
  const { destination } = prospect.guide;
  const isStudent = !reader.isStaff;
  return (
    <>
      {isStudent && reader.eligibility?.qualification === null && (
        <CheckEligibilityRow destination={destination} />
      )}
      <Stack row wrap gap="sm">
        {isStudent && (
          <Button
            compact
            variant="secondary"
            icon={IconListSearch}
            label={t`Find institutes`}
            href={{ pathname: "/shortlist", params: { destination } }}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon={IconArrowsLeftRight}
          label={t`Side by side`}
          href={links.compare([destination])}
        />
      </Stack>
    </>
  );
}

function Sources({ prospect: { guide }, outlook }: GuideView): ReactElement {
  const { t } = useLingui();
  const reviewed = formatPeriod(guide.reviewed_on);
  return (
    <>
      <RowGroup>
        {guide.official_links.map(({ label, url }) => (
          <Row
            key={url}
            icon={IconBuildingBank}
            tone="neutral"
            title={label}
            subtitle={t`Official site`}
            trailing={<Icon icon={IconExternalLink} size={18} color="muted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        {costSmallPrint(outlook)}
      </Text>
      <Text variant="caption" color="muted">
        {t`Reviewed on ${reviewed}. "Typical" marks a rule of thumb. Rules change, so confirm a figure on the official site before you pay or apply.`}
      </Text>
    </>
  );
}
