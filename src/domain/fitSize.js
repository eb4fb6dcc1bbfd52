/** Returns the largest size with the proportions of `size` that fits in `box`. */
export function fitSize(size, box) {
  const scale = Math.min(box.width / size.width, box.height / size.height);
  return {width: size.width * scale, height: size.height * scale};
}
