import type { Destination } from "@overseas/domain/destinations/destination";
import AE from "country-flag-icons/string/3x2/AE";
import AU from "country-flag-icons/string/3x2/AU";
import CA from "country-flag-icons/string/3x2/CA";
import EU from "country-flag-icons/string/3x2/EU";
import GB from "country-flag-icons/string/3x2/GB";
import IE from "country-flag-icons/string/3x2/IE";
import NZ from "country-flag-icons/string/3x2/NZ";
import US from "country-flag-icons/string/3x2/US";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { useColors } from "./use-colors";

const FLAGS: Record<Destination, string> = {
  australia: AU,
  uk: GB,
  usa: US,
  canada: CA,
  new_zealand: NZ,
  uae: AE,
  europe: EU,
  ireland: IE,
};

/** Drawn as SVG, since emoji flags do not show on Windows. Put the name beside it. */
export function Flag({
  destination,
  width = 36,
}: {
  destination: Destination;
  width?: number;
}): ReactElement {
  const colors = useColors();
  const box = { width, height: (width * 2) / 3 };
  return (
    <View aria-hidden style={[styles.flag, box, { boxShadow: `0 0 0 1px ${colors.hairline}` }]}>
      <SvgXml xml={FLAGS[destination]} {...box} />
    </View>
  );
}

const styles = StyleSheet.create({ flag: { borderRadius: 4, overflow: "hidden" } });
