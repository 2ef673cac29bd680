@font-face {
  font-family: Geist-Regular;
  src: url('../../../apps/mobile/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-Medium;
  src: url('../../../apps/mobile/assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../../../apps/mobile/assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #1a2030);
  --surface-muted: light-dark(#eaeff7, #222939);
  --text: light-dark(#161a22, #f1f4fa);
  --text-muted: light-dark(#5a6474, #9ca7ba);
  --primary: light-dark(#2455d6, #8fb0ff);
}
body {
  height: 100dvh;
  margin: 0;
  color: var(--text);
  font:
    14px Geist-Regular,
    sans-serif;
}
