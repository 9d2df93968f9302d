// For code that Sign in uses, which a browser draws before it has the router.
export { Link, router, useIsFocused } from "expo-router";
