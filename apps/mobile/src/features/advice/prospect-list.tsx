import { type Outlook, rankProspects } from "@overseas/domain/eligibility/prospects";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { GuidesAndRates } from "@/features/destinations/use-guides";
import { OutcomeCounts } from "@/features/eligibility/outcome-counts";
import { CostScale, costScaleEnd } from "@/features/guides/cost-bar";
import { RowGroup } from "@/ui/row-group";
import { space } from "@/ui/tokens";
import { ProspectRow } from "./prospect-row";

export interface ProspectListProps {
  studentId: string;
  guides: GuidesAndRates["guides"];
  outlook: Outlook;
}

/** All eight destinations on one scale. */
export function ProspectList({ studentId, guides, outlook }: ProspectListProps): ReactElement {
  const { budget, assessments } = outlook;
  const prospects = rankProspects(Object.values(guides), outlook);
  const max = costScaleEnd(prospects, budget);
  return (
    <RowGroup>
      <View style={styles.edge}>
        <CostScale budget={budget} max={max} />
      </View>
      {prospects.map((prospect) => (
        <ProspectRow
          key={prospect.guide.destination}
          studentId={studentId}
          prospect={prospect}
          outlook={outlook}
          max={max}
        />
      ))}
      <View style={styles.edge}>
        <OutcomeCounts assessments={assessments} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ edge: { paddingVertical: space.sm } });
