import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import IconSchool from "@tabler/icons-react-native/IconSchool";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Flag } from "@/ui/flag";
import { Icon } from "@/ui/icon";
import { useColors } from "@/ui/use-colors";

const [WIDTH, HEIGHT] = [320, 132];
const HOME = { x: 160, y: 112 };

/** The eight destinations, spread over half an ellipse around home. */
const STOPS = DESTINATIONS.map((destination, index) => {
  const angle = Math.PI * (0.97 - (0.94 * index) / (DESTINATIONS.length - 1));
  const [x, y] = [HOME.x + 142 * Math.cos(angle), HOME.y - 100 * Math.sin(angle)];
  // Each route climbs before it levels out, as on an airline's map.
  const route = `M${HOME.x} ${HOME.y} Q${HOME.x + (x - HOME.x) * 0.35} ${y - 14 * Math.abs(Math.cos(angle))} ${x} ${y}`;
  return { destination, x, y, route };
});

function centredOn({ x, y }: { x: number; y: number }): { left: `${number}%`; top: `${number}%` } {
  return { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` };
}

/** A picture only: routes from home to each destination's flag. */
export function RouteMap({ flagWidth }: { flagWidth: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {STOPS.map(({ destination, route }) => (
          <Path
            key={destination}
            d={route}
            fill="none"
            stroke={colors.blue}
            strokeWidth={1.3}
            strokeLinecap="round"
            strokeDasharray="0.1 4"
          />
        ))}
        <Circle cx={HOME.x} cy={HOME.y} r={19} fill={colors.ink} />
      </Svg>
      {STOPS.map((stop) => (
        <View key={stop.destination} style={[styles.pin, centredOn(stop)]}>
          <Flag destination={stop.destination} width={flagWidth} />
        </View>
      ))}
      <View style={[styles.pin, centredOn(HOME)]}>
        <Icon icon={IconSchool} size={flagWidth * 0.75} color="page" />
      </View>
    </View>
  );
}

const PIN = 60;

const styles = StyleSheet.create({
  map: { width: "100%", aspectRatio: WIDTH / HEIGHT },
  pin: {
    position: "absolute",
    width: PIN,
    height: PIN,
    marginLeft: -PIN / 2,
    marginTop: -PIN / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
