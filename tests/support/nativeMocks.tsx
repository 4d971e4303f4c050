// Each library's own stand-in for its native half.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Nothing is laid out under Jest, and a list with no size would draw no rows.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
