const nothing = () => {};

export const haptics: typeof import('./index').haptics = {
  tick: nothing,
  lift: nothing,
  select: nothing,
};
