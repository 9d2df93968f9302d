// A browser resizes the page around its keyboard, so plain views do.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native";
