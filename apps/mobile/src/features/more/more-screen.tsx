import { useLingui } from "@lingui/react/macro";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconListSearch from "@tabler/icons-react-native/IconListSearch";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconSchool from "@tabler/icons-react-native/IconSchool";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import type { ReactElement } from "react";
import { useGuideLinks } from "@/features/destinations/use-guide-links";
import { useProfile } from "@/session/use-profile";
import { useSettings } from "@/session/use-settings";
import { Avatar } from "@/ui/avatar";
import { dial } from "@/ui/open-link";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

export function MoreScreen(): ReactElement {
  const { t } = useLingui();
  const { role, full_name } = useProfile();
  const settings = useSettings();
  const isStudent = role === "student";
  const name = full_name ?? "";
  const guides = (
    <Row
      icon={IconWorld}
      title={t`Destinations`}
      subtitle={t`Intakes, costs, visas`}
      href={useGuideLinks().all}
    />
  );
  return (
    <Screen title={t`More`}>
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t`Profile and settings`}
          href={isStudent ? "/profile" : "/staff/profile"}
        />
      </RowGroup>
      {isStudent && (
        <>
          <RowGroup>
            {guides}
            <Row
              icon={IconChecklist}
              tone="green"
              title={t`Where can I go?`}
              subtitle={t`Eligibility, cost and dates`}
              href="/eligibility"
            />
            <Row
              icon={IconListSearch}
              tone="violet"
              title={t`Shortlist`}
              subtitle={t`Institutes that fit`}
              href="/shortlist"
            />
          </RowGroup>
          <RowGroup>
            <Row
              icon={IconCalendarEvent}
              tone="violet"
              title={t`University visits`}
              subtitle={t`Book a one-on-one`}
              href="/visits"
            />
            <Row
              icon={IconSchool}
              tone="amber"
              title={t`Test prep`}
              subtitle={t`Batches for six exams`}
              href="/test-prep"
            />
          </RowGroup>
        </>
      )}
      <RowGroup>
        {!isStudent && guides}
        <Row
          icon={IconMapPin}
          title={t`Branches`}
          subtitle={t`Hours and directions`}
          href={isStudent ? "/branches" : "/staff/branches"}
        />
        {settings && (
          <Row
            icon={IconPhone}
            tone="green"
            title={t`Call toll-free`}
            subtitle={settings.toll_free_number}
            onPress={() => dial(settings.toll_free_number)}
          />
        )}
      </RowGroup>
      {settings?.demo && (
        <Text
          variant="caption"
          color="muted"
        >{t`This is a demo. Its people, branches and institutes are samples.`}</Text>
      )}
    </Screen>
  );
}
