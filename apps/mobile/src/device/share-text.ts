import { Share } from "react-native";

/** Opens the system's share sheet. Closing the sheet is no failure; having none is. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
