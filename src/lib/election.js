/** Returns the majority as a percentage of valid votes: '7.2%', or two decimals where one would show 0.0%. */
export function formatMajorityPercent({ majority, validVoteCount }) {
  const percent = (100 * majority) / validVoteCount;
  return `${percent.toFixed(percent < 0.05 ? 2 : 1)}%`;
}
