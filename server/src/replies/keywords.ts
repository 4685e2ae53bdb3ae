const OPT_OUT_PATTERN = /^(stop ?all|stop|unsubscribe|cancel|end|quit|revoke|opt[ -]?out)[.!]*$/i;
/** Stricter than `OPT_OUT_PATTERN`: Twilio unblocks a number only for the exact word. */
const OPT_IN_PATTERN = /^(start|unstop|yes)$/i;

/** A keyword counts only if it is the whole text: "cancel Friday please" is an ordinary reply. */
export function parseKeyword(body: string): 'optOut' | 'optIn' | undefined {
  if (OPT_OUT_PATTERN.test(body.trim())) return 'optOut';
  return OPT_IN_PATTERN.test(body.trim()) ? 'optIn' : undefined;
}
