import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import type { ReactElement, ReactNode } from "react";
import { Flag } from "@/ui/flag";
import { Row } from "@/ui/row";

interface InstituteRowProps {
  institute: InstituteLabel;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function InstituteRow({
  institute: { name, city, destination },
  ...rest
}: InstituteRowProps): ReactElement {
  return (
    <Row
      {...rest}
      title={name}
      subtitle={`${city}, ${DESTINATION_NAMES[destination]}`}
      leading={<Flag destination={destination} />}
    />
  );
}
