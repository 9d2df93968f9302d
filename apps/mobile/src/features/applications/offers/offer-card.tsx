import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { conditionsOf, type Offer, unmetConditions } from "@overseas/domain/applications/offer";
import { isFinal } from "@overseas/domain/applications/status";
import { tuitionAfterScholarship } from "@overseas/domain/destinations/first-year-cost";
import { formatMoney, formatRupees } from "@overseas/domain/money/format-money";
import { inRupees } from "@overseas/domain/money/rates";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { describeRates } from "@/features/destinations/cost-wording";
import { useGuidesAndRates } from "@/features/destinations/use-guides";
import { Card } from "@/ui/card";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { useNow } from "@/ui/use-now";
import { courseLength, termLabel } from "./offer-words";

interface OfferCardProps {
  application: Application;
  /** Links at its foot, such as to the letter. */
  children: ReactNode;
}

/** The terms of an application's offer, if it has had one. */
export function OfferCard({ application, children }: OfferCardProps): ReactElement | null {
  const { t } = useLingui();
  const { offer } = application;
  if (!offer) return null;
  const { reference, course_months } = offer;
  return (
    <Card aria-label={t`The offer`} style={styles.card}>
      <Stack row spread wrap gap="sm">
        <Heading>{t`The offer`}</Heading>
        <ConditionsTag application={application} />
      </Stack>
      <Stack gap="xxs">
        {course_months !== null && (
          <Term label={termLabel("course_months")} value={courseLength(course_months)} />
        )}
        <Sums offer={offer} />
      </Stack>
      <Stack row wrap gap="xxs" style={styles.foot}>
        {reference ? (
          <Text selectable variant="caption" color="muted" style={styles.reference}>
            {t`Ref. ${reference}`}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Card>
  );
}

function ConditionsTag({ application }: { application: Application }): ReactElement | null {
  const { t } = useLingui();
  // Closing drops the unmet conditions, which would leave only the met ones to count.
  if (isFinal(application.status) || conditionsOf(application).length === 0) return null;
  const left = unmetConditions(application).length;
  if (left === 0) return <Tag tone="green" label={t`Conditions met`} />;
  return (
    <Tag
      tone="amber"
      label={plural(left, { one: "# condition left", other: "# conditions left" })}
    />
  );
}

function Sums({ offer }: { offer: Offer }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const rates = useGuidesAndRates().data?.rates;
  const { tuition, scholarship, deposit } = offer;
  const currency = offer.currency ?? "";
  const toPay = tuitionAfterScholarship(offer);

  function aboutRupees(amount: number | null): string | undefined {
    const range = amount !== null && rates && inRupees(amount, currency, rates);
    if (!range) return undefined;
    const rupees = formatRupees(range);
    return t`About ${rupees}`;
  }

  return (
    <>
      {(tuition === null || tuition !== toPay) && (
        <Term
          label={termLabel("tuition")}
          value={tuition === null ? t`Not given` : formatMoney(tuition, currency)}
        />
      )}
      {scholarship ? (
        <Term label={t`Scholarship`} value={`− ${formatMoney(scholarship, currency)}`} />
      ) : null}
      {toPay !== null && (
        <Term
          strong
          label={scholarship ? t`To pay a year` : termLabel("tuition")}
          value={formatMoney(toPay, currency)}
          note={aboutRupees(toPay)}
        />
      )}
      {deposit ? (
        <Term
          label={termLabel("deposit")}
          value={formatMoney(deposit, currency)}
          note={aboutRupees(deposit)}
        />
      ) : null}
      {rates && aboutRupees(toPay ?? deposit) ? (
        <Text variant="caption" color="muted" style={styles.rates}>
          {describeRates(rates, now)}
        </Text>
      ) : null}
    </>
  );
}

interface TermProps {
  label: string;
  value: string;
  note?: string;
  strong?: boolean;
}

function Term({ label, value, note, strong }: TermProps): ReactElement {
  const variant = strong ? "strong" : "body";
  return (
    <>
      <Stack row spread wrap gap="xs">
        <Text variant={variant} color={strong ? "ink" : "muted"}>
          {label}
        </Text>
        <Text variant={variant}>{value}</Text>
      </Stack>
      {note ? (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.sm },
  // A plain button's padding is not drawn, so its words line up with the sums.
  foot: { justifyContent: "flex-end", marginTop: -space.xs, marginEnd: -14 },
  reference: { flexGrow: 1, paddingVertical: space.xs },
  rates: { marginTop: space.sm },
  note: { textAlign: "right" },
});
