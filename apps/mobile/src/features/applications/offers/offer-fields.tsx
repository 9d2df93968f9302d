import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormDateField, FormNumberField, FormTextField } from "@/ui/form-fields";
import { Stack } from "@/ui/stack";
import { WrapItem } from "@/ui/wrap-item";
import { termLabel, type TermName } from "./offer-words";

interface OfferFieldsProps {
  /** Where the terms are in the surrounding form, as the server names them in a refusal. */
  prefix?: "offer.";
  /** There is no reply left to give. */
  isAccepted?: boolean;
}

/** An offer's terms, all optional. The reply date leads, since missing it loses the place. */
export function OfferFields({ prefix, isAccepted }: OfferFieldsProps): ReactElement {
  const { t } = useLingui();
  const { control } = useFormContext();
  const term = (name: TermName): { control: typeof control; name: string; label: string } => ({
    control,
    name: (prefix ?? "") + name,
    label: termLabel(name),
  });
  return (
    <>
      {!isAccepted && <FormDateField {...term("reply_by")} optional />}
      <FieldPair width={140}>
        <FormTextField {...term("reference")} autoCapitalize="characters" autoCorrect={false} />
        <FormTextField
          {...term("currency")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
      </FieldPair>
      <FieldPair width={140}>
        <FormTextField {...term("tuition")} inputMode="decimal" />
        <FormTextField {...term("scholarship")} inputMode="decimal" />
      </FieldPair>
      <FieldPair width={230}>
        <FormTextField {...term("deposit")} inputMode="decimal" />
        <FormDateField {...term("deposit_by")} optional />
      </FieldPair>
      <FormNumberField
        {...term("course_months")}
        label={t`Course length in months`}
        inputMode="numeric"
      />
    </>
  );
}

interface FieldPairProps {
  /** The least that each needs. */
  width: number;
  children: [ReactNode, ReactNode];
}

function FieldPair({ width, children: [first, second] }: FieldPairProps): ReactElement {
  return (
    <Stack row wrap style={styles.pair}>
      <WrapItem width={width}>{first}</WrapItem>
      <WrapItem width={width}>{second}</WrapItem>
    </Stack>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
