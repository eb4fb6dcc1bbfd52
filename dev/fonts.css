/* A phone selects each linked face by its file name. */
@font-face {
  font-family: Poppins-Regular;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: 100 900;
  src: url('../src/assets/fonts/Poppins-Bold.ttf');
}
