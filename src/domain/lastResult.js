/** Gives `compute` with its last result kept, for as long as what `inputsOf` lists stays the same. */
export const keepingLastResult = (inputsOf, compute) => {
  let last = null;
  return (argument) => {
    const inputs = inputsOf(argument);
    if (!last?.inputs.every((input, index) => input === inputs[index]))
      last = { inputs, result: compute(argument) };
    return last.result;
  };
};
