import { useLingui } from "@lingui/react/macro";
import { MAX_CONDITIONS } from "@overseas/domain/applications/limits";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { FormDateField, FormTextField } from "@/ui/form-fields";
import { Text } from "@/ui/text";
import type { TypedOffer } from "./offer-form";

/** The conditions of a new offer, each of which becomes a step. */
export function ConditionFields(): ReactElement {
  const { t } = useLingui();
  const { control } = useFormContext<{ offer: TypedOffer }>();
  const { fields, append, remove } = useFieldArray({ control, name: "offer.conditions" });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <FormTextField
              control={control}
              name={`offer.conditions.${index}.text`}
              label={t`Condition ${number}`}
              placeholder={t`60% in the final year`}
            />
            <FormDateField
              control={control}
              name={`offer.conditions.${index}.due_on`}
              label={t`Date for condition ${number}`}
              optional
            />
            <Button
              compact
              variant="secondary"
              label={t`Remove`}
              aria-label={t`Remove condition ${number}`}
              onPress={() => remove(index)}
            />
          </Card>
        );
      })}
      {fields.length < MAX_CONDITIONS ? (
        <Button
          compact
          variant="secondary"
          icon={IconPlus}
          label={t`Add a condition`}
          onPress={() => append({ text: "", due_on: null })}
        />
      ) : (
        <Text variant="caption" color="muted">
          {t`An offer can have at most ${MAX_CONDITIONS} conditions.`}
        </Text>
      )}
    </>
  );
}
