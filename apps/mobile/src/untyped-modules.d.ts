// These packages' one-picture paths have no types of their own.
declare module "@tabler/icons-react-native/*" {
  import type { IconSource } from "@/ui/icon";

  const icon: IconSource;
  export default icon;
}

declare module "country-flag-icons/string/3x2/*" {
  const svg: string;
  export default svg;
}
