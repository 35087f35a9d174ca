let generatorState = 1;

export function setRandomSeed(seed: number) {
    generatorState = seed >>> 0;
}

// A 32-bit linear congruential generator. lodash captures Math.random when it loads, so this
// module is a Jest setup file and runs before any import.
Math.random = () => {
    generatorState = (Math.imul(generatorState, 1_664_525) + 1_013_904_223) >>> 0;
    return generatorState / 2 ** 32;
};
