export const clock = {
  getTime: () => Date.now(),
};
