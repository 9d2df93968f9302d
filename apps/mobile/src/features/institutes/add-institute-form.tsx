import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import {
  type Destination,
  DESTINATION_NAMES,
  DESTINATIONS,
} from "@overseas/domain/destinations/destination";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { addInstitute } from "@overseas/domain/institutes/endpoints";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Button } from "@/ui/button";
import { FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { Stack } from "@/ui/stack";
import { submitForm } from "@/ui/submit-form";

interface AddInstituteFormProps {
  name: string;
  destination: Destination | undefined;
  onAdded: (institute: InstituteLabel) => void;
  onCancel: () => void;
}

export function AddInstituteForm({
  name,
  destination,
  onAdded,
  onCancel,
}: AddInstituteFormProps): ReactElement {
  const { t } = useLingui();
  const form = useForm<BodyOf<typeof addInstitute>>({
    resolver: zodResolver(addInstitute.body),
    defaultValues: { name, city: "", destination },
  });
  const { control } = form;
  const add = useEndpointMutation(addInstitute, { invalidates: ["institutes"] });
  return (
    <Stack gap="lg">
      <FormTextField
        control={control}
        name="name"
        label={t`Institute name`}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="city" label={t`City`} autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="destination"
        label={t`Destination`}
        options={DESTINATIONS.map((value) => ({ value, label: DESTINATION_NAMES[value] }))}
      />
      <FormError control={control} />
      <Stack gap="sm">
        <Button
          label={t`Add the institute`}
          onPress={() => submitForm(form, async (body) => onAdded(await add.mutateAsync({ body })))}
        />
        <Button variant="secondary" label={t`Back to the list`} onPress={onCancel} />
      </Stack>
    </Stack>
  );
}
