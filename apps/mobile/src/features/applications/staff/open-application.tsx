import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { hasRefusedVisa } from "@overseas/domain/applications/history";
import { isFinal } from "@overseas/domain/applications/status";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import IconRepeat from "@tabler/icons-react-native/IconRepeat";
import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/ui/button";
import { Heading } from "@/ui/heading";
import type { IconSource } from "@/ui/icon";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { WrapItem } from "@/ui/wrap-item";
import { OfferCard } from "../offers/offer-card";
import type { OfferLetters } from "../offers/offer-letters";
import { otherTries, OtherTryRow } from "../other-tries";
import { courseLine } from "../status-words";
import { Timeline } from "../timeline/timeline";
import { ActionSheet } from "./action-sheet";
import { MoreActionsSheet } from "./more-actions-sheet";
import type { SheetKind } from "./sheet-kind";
import { StaffSteps } from "./staff-steps";

function mainAction(application: Application): {
  sheet: SheetKind;
  label: string;
  icon: IconSource;
} {
  if (!isFinal(application.status)) {
    return { sheet: { kind: "move" }, label: t`Move status`, icon: IconArrowRight };
  }
  return hasRefusedVisa(application)
    ? { sheet: { kind: "refile" }, label: t`Refile the visa`, icon: IconRepeat }
    : { sheet: { kind: "again" }, label: t`Apply again`, icon: IconRepeat };
}

interface OpenApplicationProps {
  application: Application;
  all: Application[];
  studentName: string;
  letters: OfferLetters;
  /** There is room for the offer beside the steps. */
  isDesk: boolean;
  /** Opens another of the student's applications in this one's place. */
  onShow: (id: string) => void;
}

/** An application's steps, offer and timeline, with all that a counsellor can do to it. */
export function OpenApplication({
  application,
  all,
  studentName,
  letters,
  isDesk,
  onShow,
}: OpenApplicationProps): ReactElement {
  const offline = !useIsOnline();
  const [sheet, setSheet] = useState<SheetKind | "more">();
  const onClose = (): void => setSheet(undefined);
  const opens = (wanted: SheetKind | "more"): Omit<ComponentProps<typeof Button>, "label"> => ({
    compact: true,
    variant: "secondary",
    disabled: offline,
    onPress: () => setSheet(wanted),
    style: styles.action,
  });
  const isOpen = !isFinal(application.status);
  const hasNamesake = all.some(
    ({ id, institute_id }) => id !== application.id && institute_id === application.institute_id,
  );
  const { sheet: mainSheet, ...main } = mainAction(application);

  const offer = (
    <OfferCard application={application}>
      {isOpen && (
        <Button {...opens({ kind: "terms" })} variant="plain" style={null} label={t`Edit terms`} />
      )}
      <letters.Link application={application} />
    </OfferCard>
  );

  return (
    <Stack role="group" aria-label={application.institute.name}>
      <Stack row wrap gap="sm">
        <WrapItem width={240}>
          <Heading>{application.institute.name}</Heading>
          {hasNamesake && (
            <Text variant="caption" color="muted">
              {courseLine(application)}
            </Text>
          )}
        </WrapItem>
        <Stack row wrap gap="sm" style={styles.actions}>
          {isOpen && <Button {...opens({ kind: "add_step" })} label={t`Add a step`} />}
          <Button {...opens({ kind: "note" })} label={t`Add a note`} />
          <Button {...opens("more")} label={t`More`} aria-label={t`More actions`} />
          <Button {...opens(mainSheet)} {...main} variant="primary" />
        </Stack>
      </Stack>
      <Stack row style={styles.columns}>
        <Stack style={styles.record}>
          <StaffSteps application={application} studentName={studentName} onOpen={setSheet} />
          {!isDesk && offer}
          <RowGroup>
            {otherTries(application, all).map((other) => (
              <OtherTryRow
                key={other.id}
                application={application}
                other={other}
                onPress={() => onShow(other.id)}
              />
            ))}
          </RowGroup>
          <Timeline application={application} studentName={studentName} />
        </Stack>
        {isDesk && application.offer && <Stack style={styles.offer}>{offer}</Stack>}
      </Stack>
      {sheet === "more" && (
        <MoreActionsSheet application={application} onOpen={setSheet} onClose={onClose} />
      )}
      {sheet && sheet !== "more" && (
        <ActionSheet
          sheet={sheet}
          application={application}
          all={all}
          letters={letters}
          onFollowed={({ id }) => onShow(id)}
          onClose={onClose}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
  // Where they wrap, each line is filled.
  action: { flexGrow: 1 },
  columns: { alignItems: "flex-start" },
  record: { flex: 7 },
  offer: { flex: 5 },
});
