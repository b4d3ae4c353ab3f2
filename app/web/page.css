@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('@expo-google-fonts/plus-jakarta-sans/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #f5f7fa;
  /* Each weight is a family of its own, so the browser must not embolden it again. */
  font-synthesis: none;
}

#root {
  display: flex;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0b1523;
  }
}
