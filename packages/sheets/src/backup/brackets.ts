/** The densest records spend more than this on each list or object. */
const LEAST_LENGTH_A_BRACKET = 8;

/** Parsed, such text takes dozens of times its size in memory, and `JSON.parse` has no limit to set. */
export function isMostlyBrackets(json: string): boolean {
  let opened = 0;
  let quoted = false;
  for (let at = 0; at < json.length; at++) {
    const sign = json[at];
    if (sign === '\\') at++;
    else if (sign === '"') quoted = !quoted;
    else if (!quoted && (sign === '{' || sign === '[')) opened++;
  }
  return opened * LEAST_LENGTH_A_BRACKET > json.length;
}
