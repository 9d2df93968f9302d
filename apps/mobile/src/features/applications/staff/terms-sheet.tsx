import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { editOffer } from "@overseas/domain/applications/endpoints";
import { type NewOffer, offerTerms, offerTermsSchema } from "@overseas/domain/applications/offer";
import { editBetween } from "@overseas/domain/contract/edit";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { FormSheet } from "@/ui/form-sheet";
import { Text } from "@/ui/text";
import { useEdit } from "@/ui/use-edit";
import { OfferFields } from "../offers/offer-fields";
import { offerDates, typedOffer, typedOfferSchema } from "../offers/offer-form";
import { termValue } from "../offers/offer-words";
import { confirmPastDates } from "../steps/confirm-past-dates";
import { useApplicationChange } from "../use-application-change";
import { useMoment } from "../use-moment";
import { holdsEdit } from "../write-traces";
import type { ActionSheetProps } from "./action-sheet-props";

export function TermsSheet({ application, onClose }: ActionSheetProps): ReactElement {
  const { t } = useLingui();
  const { id, institute, status, offer } = application;
  const moment = useMoment();
  const [opening] = useState(() => offerTerms(application));
  const form = useForm({
    resolver: zodResolver(typedOfferSchema),
    defaultValues: typedOffer(institute.destination, opening),
  });
  const saveEdit = useEdit(opening, (name, value) =>
    termValue(
      offerTermsSchema.keyof().parse(name),
      typeof value === "number" ? value : String(value),
      offer?.currency,
    ),
  );
  const edit = useApplicationChange(editOffer, ({ body }) => ({
    applicationId: id,
    isIn: (stored) => holdsEdit(offerTerms(stored), body),
  }));

  async function save({ conditions, ...typed }: NewOffer): Promise<unknown> {
    const terms = { ...typed, currency: typed.currency ?? opening.currency };
    if (!(await confirmPastDates(offerDates(editBetween(opening, terms)), moment))) return false;
    return saveEdit(terms, (body) => edit.mutateAsync({ params: { id }, body }));
  }

  return (
    <FormSheet
      title={t`The offer's terms`}
      subtitle={institute.name}
      form={form}
      saveLabel={t`Save the terms`}
      onSave={save}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <OfferFields isAccepted={status !== "offer_received"} />
      </FormProvider>
      <Text variant="caption" color="muted">
        {t`Conditions are steps: open one to change it, or use Add a step.`}
      </Text>
    </FormSheet>
  );
}
