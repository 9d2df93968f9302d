import { t } from "@lingui/core/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import { intakesAt } from "@overseas/domain/destinations/intake-calendar";
import type { Outlook, Prospect } from "@overseas/domain/eligibility/prospects";
import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import IconSpeakerphone from "@tabler/icons-react-native/IconSpeakerphone";
import type { ReactElement, ReactNode } from "react";
import { monthName } from "@/features/destinations/wording";
import { FullReasons } from "@/features/eligibility/assessment-reasons";
import { TestPrepButton } from "@/features/eligibility/next-moves";
import { OutcomeTag } from "@/features/eligibility/outcome-tag";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import type { Option } from "@/ui/option";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { CostsCard, TuitionCard } from "./costs-card";
import { EntryCard } from "./entry-card";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { IntakesCard } from "./intakes-card";
import { outcomeSmallPrint } from "./prospect-wording";
import type { Reader } from "./use-reader";
import { VisaCards } from "./visa-cards";

/** A guide as one reader sees it. */
export interface GuideView {
  prospect: Prospect;
  outlook: Outlook;
  reader: Reader;
}

function Tags({ title, labels }: { title: string; labels: string[] }): ReactElement {
  return (
    <>
      <Heading>{title}</Heading>
      <Stack row wrap gap="sm">
        {labels.map((label) => (
          <Tag key={label} label={label} />
        ))}
      </Stack>
    </>
  );
}

function Overview({ prospect: { guide }, outlook }: GuideView): ReactNode {
  const months = intakesAt(guide, outlook.level).map(({ month }) => monthName(month, "MMMM"));
  return (
    <>
      <Card aria-label={t`Overview`}>
        <Heading>{t`Overview`}</Heading>
        {guide.overview.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        <Tags title={t`Popular courses`} labels={guide.popular_courses} />
        <Tags title={t`Typical intakes`} labels={months} />
      </Card>
      {guide.changes.length > 0 && (
        <GuideCard
          title={t`What has changed`}
          subtitle={t`Older advice may be wrong`}
          icon={IconSpeakerphone}
          tone="amber"
        >
          <FactList facts={guide.changes} />
        </GuideCard>
      )}
    </>
  );
}

function Entry({ prospect: { guide, assessment }, outlook, reader }: GuideView): ReactNode {
  return (
    <>
      {assessment && (
        <Card aria-label={t`Your result`}>
          <Stack row wrap spread gap="sm">
            <Heading>{t`Your result`}</Heading>
            <OutcomeTag outcome={assessment.outcome} />
          </Stack>
          <FullReasons assessment={assessment} />
          <Text variant="caption" color="muted">
            {outcomeSmallPrint()}
          </Text>
          {!reader.isStaff && <TestPrepButton assessment={assessment} />}
        </Card>
      )}
      <EntryCard
        entry={guide.entry}
        level={outlook.level}
        own={reader.eligibility?.qualification ?? undefined}
      />
    </>
  );
}

function Costs(view: GuideView): ReactNode {
  return (
    <>
      <CostsCard {...view} />
      <TuitionCard {...view} />
    </>
  );
}

function Intakes({ prospect, outlook }: GuideView): ReactNode {
  return <IntakesCard guide={prospect.guide} level={outlook.level} today={outlook.today} />;
}

function Visa({ prospect }: GuideView): ReactNode {
  return <VisaCards guide={prospect.guide} />;
}

function Work({ prospect }: GuideView): ReactNode {
  const { during, after, facts } = prospect.guide.work;
  return (
    <GuideCard
      title={t`Work`}
      subtitle={t`During and after your course`}
      icon={IconBriefcase}
      tone="green"
    >
      <FactList facts={[during, after, ...facts]} />
    </GuideCard>
  );
}

function Countries({ prospect }: GuideView): ReactNode {
  return prospect.guide.countries.map(({ name, summary, facts }) => (
    <Card key={name} aria-label={name}>
      <Heading>{name}</Heading>
      <Text>{summary}</Text>
      <FactList facts={facts} />
    </Card>
  ));
}

const SECTIONS = {
  overview: Overview,
  entry: Entry,
  costs: Costs,
  intakes: Intakes,
  visa: Visa,
  work: Work,
  countries: Countries,
};
export type SectionName = keyof typeof SECTIONS;

/** In the order of a student's questions: can I go, at what cost, when, and then what? */
export function sectionsOf({ countries }: Guide): Option<SectionName>[] {
  return [
    { value: "overview", label: t`Overview` },
    { value: "entry", label: t`Entry` },
    { value: "costs", label: t`Costs` },
    { value: "intakes", label: t`Intakes` },
    { value: "visa", label: t`Visa` },
    { value: "work", label: t`Work` },
    ...(countries.length > 0 ? [{ value: "countries", label: t`Countries` } as const] : []),
  ];
}

export function GuideSection({ name, ...view }: GuideView & { name: SectionName }): ReactElement {
  const Section = SECTIONS[name];
  return <Section {...view} />;
}
