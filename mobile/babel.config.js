// Paper requires the first of these that is installed, and with it a whole font.
const PAPER_ICON_SETS = [
  "@react-native-vector-icons/material-design-icons",
  "@expo/vector-icons/MaterialCommunityIcons",
  "react-native-vector-icons/MaterialCommunityIcons",
];

module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Leaves the components that the app does not use out of the bundle.
    production: { plugins: ["react-native-paper/babel"] },
  },
  overrides: [
    {
      // The opt-out that Paper's guide names. The parts of Paper that the app uses draw no icon.
      test: (file) => file?.includes("react-native-paper") ?? false,
      plugins: [["optional-require", { blacklist: PAPER_ICON_SETS }]],
    },
  ],
};
