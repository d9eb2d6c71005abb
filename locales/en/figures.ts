export const figures = {};

export const figuresRefusals = {};
