// On phones, expo-crypto makes its ids natively.
export {};
