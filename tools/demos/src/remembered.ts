/** Works out each answer once. The arguments must be plain data. */
export function remembered<Args extends unknown[], Value>(work: (...args: Args) => Value) {
  const answers = new Map<string, Value>();
  return (...args: Args) => {
    const key = JSON.stringify(args);
    const answer = answers.get(key) ?? work(...args);
    answers.set(key, answer);
    return answer;
  };
}
