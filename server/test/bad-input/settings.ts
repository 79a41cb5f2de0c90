export const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);

/** The number of generated requests per test. */
export const INPUT_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 25);
