export const bags = {};
