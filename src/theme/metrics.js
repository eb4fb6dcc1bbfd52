export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {input: 8, card: 12, sheet: 20, pill: 999};

export const sizes = {
  touchTarget: 44,
  mainAction: 52,
  tabletMinWidth: 768,
  railWidth: 88,
  sidePanelWidth: 360,
  contentMaxWidth: 720,
  sheetMaxWidth: 560,
  dialogMaxWidth: 400,
};
