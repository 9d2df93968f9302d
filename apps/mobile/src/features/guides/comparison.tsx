import { type Destination, DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Guide } from "@overseas/domain/destinations/guide";
import { type Outlook, type Prospect, prospectOf } from "@overseas/domain/eligibility/prospects";
import type { ReactElement, ReactNode } from "react";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Meter } from "@/ui/meter";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { type Cell, type ComparedFact, comparedFacts } from "./compared-facts";
import { costSmallPrint } from "./prospect-wording";
import { MarkLegend, Scale } from "./scale";

/** One fact after another, with the destinations under each, so that any number fit the narrowest phone. */
export function Comparison({
  guides,
  outlook,
}: {
  guides: Guide[];
  outlook: Outlook;
}): ReactElement {
  const prospects = guides.map((guide) => prospectOf(guide, outlook));
  const cards = comparedFacts(prospects, outlook).map((fact) => (
    <FactCard key={fact.label} fact={fact} prospects={prospects} />
  ));
  const half = Math.floor(cards.length / 2);
  return (
    <>
      <Columns left={cards.slice(0, half)} right={cards.slice(half)} />
      <Text variant="caption" color="muted">
        {costSmallPrint(outlook)}
      </Text>
    </>
  );
}

function FactCard({
  fact,
  prospects,
}: {
  fact: ComparedFact;
  prospects: Prospect[];
}): ReactElement {
  const cells = prospects.map((prospect) => ({
    destination: prospect.guide.destination,
    ...fact.cellOf(prospect),
  }));
  const scale = cells.some(({ bar }) => bar) ? fact.scale : undefined;
  const mark = scale?.mark && scale.mark <= scale.max ? scale.mark : undefined;
  return (
    <Card aria-label={fact.label}>
      <Stack gap="xxs">
        <Stack row wrap spread gap="xxs">
          <Heading>{fact.label}</Heading>
          {scale && mark ? <MarkLegend text={`${scale.legend} ${scale.format(mark)}`} /> : null}
        </Stack>
        {scale && <Scale max={scale.max} format={scale.format} />}
      </Stack>
      {cells.map(({ bar, ...cell }) => (
        <ComparedCell key={cell.destination} {...cell}>
          {scale && bar && (
            <Meter max={scale.max} from={bar.low} to={bar.high} mark={mark} tone="blue" />
          )}
        </ComparedCell>
      ))}
    </Card>
  );
}

interface ComparedCellProps extends Omit<Cell, "bar"> {
  destination: Destination;
  children: ReactNode;
}

function ComparedCell({
  destination,
  value,
  tone,
  notes,
  children,
}: ComparedCellProps): ReactElement {
  const name = DESTINATION_NAMES[destination];
  const lines = notes.filter((note) => note !== undefined);
  return (
    <Stack
      gap="xxs"
      accessible
      role="group"
      aria-label={[`${name}: ${value}`, ...lines].join(". ")}
    >
      <Stack row wrap spread gap="xs">
        <Stack row gap="sm">
          <Flag destination={destination} width={24} />
          <Text>{name}</Text>
        </Stack>
        <Text variant="strong" color={tone}>
          {value}
        </Text>
      </Stack>
      {children}
      {lines.map((line) => (
        <Text key={line} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
