import type { Application } from "@overseas/domain/applications/application";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { RowGroup } from "@/ui/row-group";
import { radius } from "@/ui/tokens";
import { ApplicationRow } from "../application-row";
import { ApplicationLine } from "./application-line";

/** More rows than this scroll among themselves, so that the open application starts on screen. */
const ALWAYS_SHOWN = 6;

interface ApplicationRowsProps {
  all: Application[];
  openId: string;
  isDesk: boolean;
  onShow: (id: string) => void;
}

export function ApplicationRows({
  all,
  openId,
  isDesk,
  onShow,
}: ApplicationRowsProps): ReactElement {
  const { height } = useWindowDimensions();
  const Line = isDesk ? ApplicationLine : ApplicationRow;
  const rows = (
    <RowGroup>
      {all.map((application) => (
        <Line
          key={application.id}
          application={application}
          selected={application.id === openId}
          onPress={() => onShow(application.id)}
        />
      ))}
    </RowGroup>
  );
  if (all.length <= ALWAYS_SHOWN) return rows;
  return (
    <ScrollView nestedScrollEnabled style={{ maxHeight: height / 2, borderRadius: radius.card }}>
      {rows}
    </ScrollView>
  );
}
