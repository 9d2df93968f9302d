import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { courseLine } from "@/features/applications/status-words";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { radius, size, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useRoom } from "@/ui/use-room";
import { WrapItem } from "@/ui/wrap-item";
import { ChoiceButtons } from "./choice-buttons";
import { type ComparedOffer, FACT_NAMES, factLabel, type OfferFact } from "./offer-facts";

/** The least that holds "₹41.6 lakh" on one line, with the gap after it. */
const COLUMN_WIDTH = 126;

/**
 * One fact a row. The offers are its columns while they fit, and otherwise each fact lists them
 * by name, so that any number can be compared with no scrolling sideways.
 */
export function OfferComparison({ offers }: { offers: ComparedOffer[] }): ReactElement {
  const { t } = useLingui();
  const room = useRoom();
  const inColumns = offers.length * COLUMN_WIDTH <= room.width - 2 * space.lg;
  const Each = inColumns ? InColumns : ByName;
  const awaitsAnswer = offers.some(({ application }) => application.status === "offer_received");

  const facts = FACT_NAMES.map((name) => (
    <Stack key={name} gap="xs" role="group" aria-label={factLabel(name)} style={styles.band}>
      {inColumns ? (
        <Text variant="caption" color="muted">
          {factLabel(name)}
        </Text>
      ) : (
        <Heading>{factLabel(name)}</Heading>
      )}
      <Each offers={offers}>
        {(offer) => <Fact fact={offer.facts[name]} leads={inColumns && name === "total"} />}
      </Each>
    </Stack>
  ));

  return (
    <Stack onLayout={room.onLayout}>
      {inColumns ? (
        <RowGroup>
          <View style={styles.band}>
            <InColumns offers={offers}>
              {({ application }) => <OfferTitle application={application} />}
            </InColumns>
          </View>
          {facts}
          {awaitsAnswer && (
            <View role="group" aria-label={t`Your answer`} style={styles.band}>
              <InColumns offers={offers}>
                {({ application }) => <ChoiceButtons amongOthers application={application} />}
              </InColumns>
            </View>
          )}
        </RowGroup>
      ) : (
        <>
          <RowGroup>{facts}</RowGroup>
          <RowGroup>
            {offers.map(({ application }) => (
              <Stack key={application.id} gap="sm" style={styles.band}>
                <OfferTitle application={application} />
                <ChoiceButtons amongOthers application={application} />
              </Stack>
            ))}
          </RowGroup>
        </>
      )}
    </Stack>
  );
}

interface EachProps {
  offers: ComparedOffer[];
  children: (offer: ComparedOffer) => ReactNode;
}

/** The institute, and the course too if it has made more than one of the offers. */
function nameAmong(offers: ComparedOffer[], { application }: ComparedOffer): string {
  const { id, name } = application.institute;
  const fromThere = offers.filter((other) => other.application.institute.id === id);
  return fromThere.length > 1 ? `${name} · ${courseLine(application)}` : name;
}

function InColumns({ offers, children }: EachProps): ReactElement {
  return (
    <Stack row gap="sm" style={styles.top}>
      {offers.map((offer) => (
        <Stack key={offer.application.id} fill role="group" aria-label={nameAmong(offers, offer)}>
          {children(offer)}
        </Stack>
      ))}
    </Stack>
  );
}

function ByName({ offers, children }: EachProps): ReactElement {
  return (
    <Stack gap="sm">
      {offers.map((offer) => (
        <Stack key={offer.application.id} row wrap gap="sm" style={styles.top}>
          <WrapItem width={110}>
            <Stack row gap="sm" style={styles.name}>
              <Flag destination={offer.application.institute.destination} width={18} />
              <Text variant="caption" color="muted">
                {nameAmong(offers, offer)}
              </Text>
            </Stack>
          </WrapItem>
          <WrapItem width={110}>{children(offer)}</WrapItem>
        </Stack>
      ))}
    </Stack>
  );
}

function OfferTitle({ application }: { application: Application }): ReactElement {
  const { id, institute } = application;
  return (
    <Touchable href={`/applications/${id}`} style={styles.title}>
      <Flag destination={institute.destination} width={30} />
      <Heading>{institute.name}</Heading>
      <Text variant="caption" color="muted">
        {courseLine(application)}
      </Text>
    </Touchable>
  );
}

function Fact({ fact, leads }: { fact: OfferFact; leads: boolean }): ReactElement {
  const { value, note, tone, tag } = fact;
  const plain = tone ? "strong" : "body";
  return (
    <View>
      <Text variant={leads ? "heading" : plain} color={tone}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
      {tag ? <Tag tone="green" label={tag} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingVertical: 10 },
  top: { alignItems: "flex-start" },
  name: { minHeight: 21 },
  title: { gap: space.xs, minHeight: size.target, borderRadius: radius.sm },
});
