import { useLingui } from "@lingui/react/macro";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { InstitutePicker } from "@/features/institutes/institute-picker";
import { InstituteRow } from "@/features/institutes/institute-row";
import { ChipGroup } from "@/ui/chip-group";
import { FormTextField } from "@/ui/form-fields";
import { IconButton } from "@/ui/icon-button";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { useNow } from "@/ui/use-now";
import { upcomingIntakes } from "./upcoming-intakes";
import type { ApplicationForm } from "./use-application-form";

interface ApplicationFieldsProps extends Omit<ApplicationForm, "save"> {
  /** An application that has moved keeps its institute. */
  instituteIsFixed?: boolean;
  children?: ReactNode;
}

/** First the institute, then the course and intake. */
export function ApplicationFields({
  form,
  institute,
  chooseInstitute,
  instituteIsFixed,
  children,
}: ApplicationFieldsProps): ReactElement {
  const { t } = useLingui();
  const { control } = form;
  const intake = useWatch({ control, name: "intake" });
  const intakes = upcomingIntakes(useNow()).map((value) => ({ value, label: value }));
  if (!institute) return <InstitutePicker onChoose={chooseInstitute} />;

  const change = (
    <IconButton
      variant="plain"
      icon={IconPencil}
      label={t`Change institute`}
      onPress={() => chooseInstitute(undefined)}
    />
  );
  return (
    <Stack gap="lg">
      <RowGroup>
        <InstituteRow institute={institute} trailing={instituteIsFixed ? null : change} />
      </RowGroup>
      <FormTextField
        control={control}
        name="course"
        label={t`Course`}
        placeholder={t`MSc Data Science`}
        autoCapitalize="words"
      />
      <Stack gap="sm">
        <FormTextField
          control={control}
          name="intake"
          label={t`Intake`}
          placeholder={t`Month and year`}
          autoCapitalize="words"
        />
        <ChipGroup
          label={t`Usual start dates`}
          options={intakes}
          value={intake}
          onChange={(value) =>
            form.setValue("intake", value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Stack>
      {children}
    </Stack>
  );
}
