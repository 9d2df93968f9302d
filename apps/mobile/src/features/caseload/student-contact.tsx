import { useLingui } from "@lingui/react/macro";
import IconBuilding from "@tabler/icons-react-native/IconBuilding";
import IconMail from "@tabler/icons-react-native/IconMail";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import type { ReactElement } from "react";
import { formatDate } from "@/ui/format-date";
import { formatPhone } from "@/ui/format-phone";
import { dial, openLink } from "@/ui/open-link";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Section } from "@/ui/section";
import type { Student } from "./use-students";

export function StudentContact({ student }: { student: Student }): ReactElement {
  const { t } = useLingui();
  const { phone, email, branch_name } = student;
  const joined = formatDate(student.created_at);
  return (
    <Section title={t`Contact`}>
      <RowGroup>
        {phone ? (
          <Row
            icon={IconPhone}
            tone="green"
            title={formatPhone(phone)}
            subtitle={t`Call`}
            onPress={() => dial(phone)}
          />
        ) : null}
        {email ? (
          <Row
            icon={IconMail}
            title={email}
            subtitle={t`Write an e-mail`}
            onPress={() => openLink(`mailto:${encodeURI(email)}`)}
          />
        ) : null}
        {branch_name ? (
          <Row
            icon={IconBuilding}
            tone="violet"
            title={branch_name}
            subtitle={t`Home branch · joined ${joined}`}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
