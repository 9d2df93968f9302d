import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasEverMoved } from "@overseas/domain/applications/history";
import { STATUS_PATH } from "@overseas/domain/applications/status";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { InstituteRow } from "@/features/institutes/institute-row";
import { useProfile } from "@/session/use-profile";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { IconButton } from "@/ui/icon-button";
import { RowGroup } from "@/ui/row-group";
import { IntakeField } from "./intake-field";
import { NoteField } from "./note-field";
import { ConditionFields } from "./offers/condition-fields";
import { OfferFields } from "./offers/offer-fields";
import { statusName } from "./status-words";
import { comesWithOffer, type TypedApplication } from "./use-application-form";

interface ApplicationFieldsProps {
  institute: InstituteLabel;
  editing: Application | undefined;
  onChangeInstitute: () => void;
}

/** The course and intake. Staff also give the status of one already under way, or a note for a change. */
export function ApplicationFields({
  institute,
  editing,
  onChangeInstitute,
}: ApplicationFieldsProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const { control } = useFormContext<TypedApplication>();
  const status = useWatch({ control, name: "status" });
  const keepsInstitute = editing && hasEverMoved(editing);
  const change = (
    <IconButton
      variant="plain"
      icon={IconPencil}
      label={t`Change institute`}
      onPress={onChangeInstitute}
    />
  );
  return (
    <>
      <RowGroup>
        <InstituteRow institute={institute} trailing={keepsInstitute ? null : change} />
      </RowGroup>
      <FormTextField
        control={control}
        name="course"
        label={t`Course`}
        placeholder={t`MSc Data Science`}
        autoCapitalize="words"
      />
      <IntakeField destination={institute.destination} />
      {isStaff && editing && <NoteField />}
      {isStaff && !editing && (
        <FormSelectField
          control={control}
          name="status"
          label={t`Status`}
          hint={t`For one that is already under way, choose where it stands.`}
          options={STATUS_PATH.map((value) => ({ value, label: statusName(value) }))}
        />
      )}
      {comesWithOffer(status) && (
        <>
          <OfferFields prefix="offer." isAccepted={status !== "offer_received"} />
          <ConditionFields />
        </>
      )}
    </>
  );
}
