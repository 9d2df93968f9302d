import { useLingui } from "@lingui/react/macro";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import type { ReactElement } from "react";
import { useSettings } from "@/session/use-settings";
import { Button } from "@/ui/button";

/** Drawn only where the server can text a code. */
export function PhoneSignInButton(): ReactElement | null {
  const { t } = useLingui();
  if (!useSettings()?.phone_sign_in) return null;
  return (
    <Button
      variant="secondary"
      icon={IconDeviceMobile}
      label={t`Use my phone number`}
      href="/phone-sign-in"
    />
  );
}
