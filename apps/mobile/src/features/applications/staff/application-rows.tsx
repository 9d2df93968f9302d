import type { Application } from "@overseas/domain/applications/application";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, type ScrollViewInstance } from "react-native";
import { RowGroup } from "@/ui/row-group";
import { radius } from "@/ui/tokens";
import { ApplicationRow } from "../application-row";
import { ApplicationLine } from "./application-line";

/** More rows than this scroll among themselves, so that the open application starts on screen. The half says so. */
const ROWS_IN_VIEW = 6.5;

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
  const scroller = useRef<ScrollViewInstance>(null);
  const [rowHeight, setRowHeight] = useState<number>();

  // One that was opened from elsewhere, such as Due, is brought into view.
  const seenId = useRef<string>(undefined);
  const place = all.findIndex(({ id }) => id === openId);
  useEffect(() => {
    if (!rowHeight || seenId.current === openId) return;
    seenId.current = openId;
    const rowsAbove = Math.max(0, Math.ceil(place + 2 - ROWS_IN_VIEW));
    scroller.current?.scrollTo({ y: rowsAbove * rowHeight, animated: false });
  }, [openId, place, rowHeight]);

  const Line = isDesk ? ApplicationLine : ApplicationRow;
  const rows = (
    <RowGroup>
      {all.map((application) => (
        <Line
          key={application.id}
          application={application}
          selected={application.id === openId}
          onPress={() => {
            seenId.current = application.id;
            onShow(application.id);
          }}
        />
      ))}
    </RowGroup>
  );
  if (all.length < ROWS_IN_VIEW + 1) return rows;
  return (
    <ScrollView
      ref={scroller}
      nestedScrollEnabled
      persistentScrollbar
      onContentSizeChange={(_, height) => setRowHeight(height / all.length)}
      style={{ maxHeight: rowHeight && rowHeight * ROWS_IN_VIEW, borderRadius: radius.card }}
    >
      {rows}
    </ScrollView>
  );
}
