import { useLingui } from "@lingui/react/macro";
import { verifyPhone } from "@overseas/domain/accounts/endpoints";
import type { ReactElement } from "react";
import { Sheet } from "@/ui/sheet";
import { PhoneCodeFlow } from "./phone-code-flow";
import { useProfileMutation } from "./use-profile-mutation";

interface VerifyPhoneSheetProps {
  phone: string;
  /** With the number as `formatPhone` writes it, if it was verified. */
  onClose: (verified?: string) => void;
}

export function VerifyPhoneSheet({ phone, onClose }: VerifyPhoneSheetProps): ReactElement {
  const { t } = useLingui();
  const verify = useProfileMutation(verifyPhone);
  return (
    <Sheet
      title={t`Verify your number`}
      subtitle={t`Then a text can sign you in, or reset your password`}
      onClose={() => onClose()}
    >
      <PhoneCodeFlow
        initialPhone={phone}
        submitLabel={t`Verify`}
        onCode={async (body) => {
          await verify.mutateAsync({ body });
          onClose(body.phone);
        }}
      />
    </Sheet>
  );
}
