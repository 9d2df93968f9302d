import { useLingui } from "@lingui/react/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import IconArrowsLeftRight from "@tabler/icons-react-native/IconArrowsLeftRight";
import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import IconListSearch from "@tabler/icons-react-native/IconListSearch";
import IconSpeakerphone from "@tabler/icons-react-native/IconSpeakerphone";
import type { ReactElement } from "react";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { Heading } from "@/ui/heading";
import { Icon } from "@/ui/icon";
import { openLink } from "@/ui/open-link";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { CostsCard } from "./costs-card";
import { EntryCard } from "./entry-card";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { IntakesCard } from "./intakes-card";
import { KeyFigures } from "./key-figures";
import { StandingCard } from "./standing-card";
import { VisaCards } from "./visa-cards";
import { formatPeriod, USUAL_LEVEL } from "@/features/destinations/wording";

/** A guide in the order of a student's questions: can I go, when, at what cost, and then what? */
export function GuidePage({ guide }: { guide: Guide }): ReactElement {
  const { t } = useLingui();
  const eligibility = useEligibility().data;
  const own = eligibility?.qualification ?? undefined;
  const { destination, changes, work, countries } = guide;
  const gettingIn = (
    <>
      {eligibility && <StandingCard destination={destination} eligibility={eligibility} />}
      <KeyFigures guide={guide} level={own?.target_level ?? USUAL_LEVEL} />
      <Overview guide={guide} />
      {changes.length > 0 && (
        <GuideCard
          title={t`What has changed`}
          subtitle={t`Older advice may be wrong`}
          icon={IconSpeakerphone}
          tone="amber"
        >
          <FactList facts={changes} />
        </GuideCard>
      )}
      <IntakesCard intakes={guide.intakes} />
      <EntryCard entry={guide.entry} own={own} />
    </>
  );
  const gettingThere = (
    <>
      <CostsCard guide={guide} wanted={own?.target_level} />
      <VisaCards visa={guide.visa} />
      <GuideCard
        title={t`Work`}
        subtitle={t`During and after your course`}
        icon={IconBriefcase}
        tone="green"
      >
        <FactList facts={[work.during, work.after, ...work.facts]} />
      </GuideCard>
    </>
  );
  return (
    <>
      <Columns left={gettingIn} right={gettingThere} />
      {countries.length > 0 && <Countries countries={countries} />}
      <Onward guide={guide} />
    </>
  );
}

function Overview({ guide }: { guide: Guide }): ReactElement {
  const { t } = useLingui();
  return (
    <Card>
      <Heading>{t`Overview`}</Heading>
      {guide.overview.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <Heading>{t`Popular courses`}</Heading>
      <Stack row wrap gap="sm">
        {guide.popular_courses.map((course) => (
          <Tag key={course} label={course} />
        ))}
      </Stack>
    </Card>
  );
}

function Countries({ countries }: Pick<Guide, "countries">): ReactElement {
  const { t } = useLingui();
  const cards = countries.map(({ name, summary, facts }) => (
    <Card key={name} aria-label={name}>
      <Heading level={3}>{name}</Heading>
      <Text>{summary}</Text>
      <FactList facts={facts} />
    </Card>
  ));
  const half = Math.floor(cards.length / 2);
  return (
    <Section title={t`How the countries differ`}>
      <Columns left={cards.slice(0, half)} right={cards.slice(half)} />
    </Section>
  );
}

function Onward({ guide }: { guide: Guide }): ReactElement {
  const { t } = useLingui();
  const { destination } = guide;
  const reviewed = formatPeriod(guide.reviewed_on);
  return (
    <Section title={t`Go further`}>
      <RowGroup>
        <Row
          icon={IconListSearch}
          title={t`Find institutes`}
          subtitle={t`Matched to your marks and budget`}
          href={{ pathname: "/shortlist", params: { destination } }}
        />
        <Row
          icon={IconArrowsLeftRight}
          title={t`Compare with another destination`}
          href={{ pathname: "/destinations/compare", params: { ids: destination } }}
        />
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
        {t`Reviewed on ${reviewed}. "Typical" marks a rule of thumb. Rules change, so confirm a figure on the official site before you pay or apply.`}
      </Text>
    </Section>
  );
}
