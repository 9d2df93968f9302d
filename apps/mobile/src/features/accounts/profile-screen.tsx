import { useLingui } from "@lingui/react/macro";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconKey from "@tabler/icons-react-native/IconKey";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconShieldCheck from "@tabler/icons-react-native/IconShieldCheck";
import IconUser from "@tabler/icons-react-native/IconUser";
import { type ReactElement, useState } from "react";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { formatPhone } from "@/ui/format-phone";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Tag } from "@/ui/tag";
import { EmailSheet, PasswordSheet } from "./credential-sheets";
import { DeleteAccountButton, SignOutButton } from "./leave-buttons";
import { NotificationSettings } from "./notification-settings";
import { BranchSheet, NameSheet, PhoneSheet } from "./profile-sheets";
import { VerifyPhoneSheet } from "./verify-phone-sheet";

type SheetName = "name" | "phone" | "verify" | "email" | "branch" | "password";

export function ProfileScreen(): ReactElement {
  const { t } = useLingui();
  const { role, full_name, phone, phone_verified, email, branch_name } = useProfile();
  const canText = useSettings()?.phone_sign_in;
  const [sheet, setSheet] = useState<SheetName>();
  const close = (): void => setSheet(undefined);
  const isStudent = role === "student";
  const notSet = t`Not added yet`;

  return (
    <Screen title={t`Profile`} back={isStudent ? "/more" : "/staff/more"}>
      <RowGroup>
        <Row
          icon={IconUser}
          tone="violet"
          title={t`Name`}
          subtitle={full_name ?? notSet}
          onPress={() => setSheet("name")}
        />
        <Row
          icon={IconPhone}
          tone="green"
          title={t`Phone`}
          subtitle={phone ? formatPhone(phone) : notSet}
          // Without an e-mail the number is the only way in, so a new one is proved as it is set.
          onPress={() => setSheet(email ? "phone" : "verify")}
        >
          {phone_verified && <Tag tone="green" icon={IconCheck} label={t`Verified`} />}
        </Row>
        {canText && !phone_verified && (
          <Row
            icon={IconShieldCheck}
            tone="amber"
            title={t`Verify my number`}
            subtitle={t`To sign in, or reset your password, by text`}
            onPress={() => setSheet("verify")}
          />
        )}
        <Row
          icon={IconMail}
          tone="blue"
          title={t`E-mail`}
          subtitle={email ?? notSet}
          onPress={() => setSheet("email")}
        />
        <Row
          icon={IconMapPin}
          tone="amber"
          title={isStudent ? t`Home branch` : t`Branch`}
          subtitle={branch_name ?? notSet}
          onPress={isStudent ? () => setSheet("branch") : undefined}
        />
      </RowGroup>

      <NotificationSettings />

      <Section title={t`Account`}>
        {email ? (
          <RowGroup>
            <Row
              icon={IconKey}
              tone="neutral"
              title={t`Change password`}
              onPress={() => setSheet("password")}
            />
          </RowGroup>
        ) : null}
        <SignOutButton />
        {isStudent && <DeleteAccountButton />}
      </Section>

      {sheet === "name" && <NameSheet onClose={close} />}
      {sheet === "phone" && <PhoneSheet onClose={close} />}
      {sheet === "verify" && <VerifyPhoneSheet phone={formatPhone(phone ?? "")} onClose={close} />}
      {sheet === "email" && <EmailSheet onClose={close} />}
      {sheet === "branch" && <BranchSheet onClose={close} />}
      {sheet === "password" && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
