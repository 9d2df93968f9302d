import { v4 } from "uuid";

// expo-crypto calls this, and browsers offer it only on HTTPS and localhost.
// A phone that opens the demo by the computer's address is on neither.
// Given options, `v4` does not call back into it.
if (!isSecureContext) Object.assign(crypto, { randomUUID: () => v4({}) });
